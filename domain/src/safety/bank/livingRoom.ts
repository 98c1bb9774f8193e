import type { SafetyQuestion } from './question';

export const LIVING_ROOM: SafetyQuestion[] = [
  {
    id: 'seat-hard-to-leave',
    ask: 'Is it hard to get up from your usual seat?',
    why: 'A low, soft seat takes more strength to leave.',
    fix: 'Switch to a firm chair with arms',
    steps: [
      'Find a firm chair that lets your feet rest flat.',
      'Ask someone to move it to your favorite spot.',
    ],
    doer: 'helper',
    size: 'low',
  },
  {
    id: 'unsteady-chair',
    ask: 'Does a chair roll, rock or slide as you sit down?',
    why: 'A chair that moves can slip out from under you.',
    fix: 'Have the unsteady chair fixed or replaced',
    steps: ['Use another chair for now.', 'Ask someone to tighten it, take off its wheels or swap it.'],
    doer: 'helper',
    size: 'low',
  },
];
