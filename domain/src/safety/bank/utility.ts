import type { SafetyQuestion } from './question';

export const UTILITY: SafetyQuestion[] = [
  {
    id: 'flammables-near-flame',
    ask: 'Is fuel or paint kept near a heater or flame?',
    why: 'Their fumes can catch fire from across a room.',
    fix: 'Have fuel and paint moved away from heat',
    steps: [
      'Make sure the lids are tight.',
      'Ask someone to store them outside your living space, far from heat.',
    ],
    doer: 'helper',
    size: 'free',
    danger: 'fire',
  },
  {
    id: 'unsafe-power-tool',
    ask: 'Is a power tool missing its guard or a plug prong?',
    why: 'A damaged tool can cut or shock you. If you have none, choose No.',
    fix: 'Stop using the damaged power tool',
    steps: ['Leave it unplugged.', 'Ask someone to get it repaired or replaced.'],
    doer: 'helper',
    size: 'low',
    danger: 'shock',
  },
];
