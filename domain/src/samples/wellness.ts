import { dayOf, lastDays } from '../calendar';
import {
  dailyScore,
  dailyScoreEdit,
  MOODS,
  type Readings,
  toKilograms,
  wellnessEdit,
  wellnessId,
} from '../wellness';
import { type SampleHistory, seededRandom } from './history';

const NOTES = ['Walked to the library.', 'Knee was stiff this morning.', 'Lunch with the neighbors.'];

/** A check-in and a score for each day before today, with some fields skipped. */
export const wellnessSample: SampleHistory = ({ now, days, seed }) => {
  const random = seededRandom(seed);
  const around = (middle: number, spread: number): number => Math.round(middle + (random() * 2 - 1) * spread);
  const sometimes = <T>(chance: number, value: T): T | null => (random() < chance ? value : null);
  return lastDays(dayOf(now), days)
    .slice(0, -1)
    .flatMap((date) => {
      const readings: Readings = {
        mood: MOODS[around(3, 1.4)] ?? null,
        steps: sometimes(0.9, around(440, 220) * 10),
        sleepMinutes: sometimes(0.9, around(14, 3) * 30),
        weightKg: sometimes(0.5, toKilograms(around(1520, 15) / 10, 'lb')),
        pressure: sometimes(0.6, { systolic: around(130, 9), diastolic: around(78, 6) }),
        note: sometimes(0.15, NOTES[around(1, 1.4)] ?? null),
      };
      const score = dailyScore({
        today: date,
        entries: [{ id: wellnessId(date), date, source: 'manual', provider: null, ...readings }],
        doses: { due: 0, taken: 0, marked: 0 },
        fixesDoneAt: [],
      });
      return [wellnessEdit(date, null, readings), dailyScoreEdit(date, score)];
    });
};
