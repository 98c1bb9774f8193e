import { z } from 'zod';
import { type Day, daySchema, monthOf, shiftDay, startOf } from '../calendar';
import { defineKind, editOf, type RecordEdit } from '../records';
import { checkInOn, hasReadings, type WellnessEntry } from './entry';
import { trendOf } from './trends';

/** The most that each part can give. When parts tie, the first is praised. */
const SCORE_PART_MAXIMUMS = { fix: 15, steps: 25, doses: 20, sleep: 25, checkIn: 15 } as const;
export type ScorePart = keyof typeof SCORE_PART_MAXIMUMS;

/** A fix counts on the day that it is done and on the six after. */
const FIX_DAYS = 7;

const FULL_STEPS = 6000;

const points = (part: ScorePart): z.ZodNumber => z.number().min(0).max(SCORE_PART_MAXIMUMS[part]);

const scoreSchema = z.strictObject({
  value: z.int().min(0).max(100),
  parts: z.strictObject({
    steps: points('steps'),
    sleep: points('sleep'),
    checkIn: points('checkIn'),
    doses: points('doses'),
    fix: points('fix'),
  }),
});

export type DailyScore = z.infer<typeof scoreSchema> & {
  /** The part to praise, or null when none has earned anything yet. */
  best: ScorePart | null;
};

/** One record a day, with the day as its id. */
export const dailyScoreKind = defineKind({
  name: 'scores',
  id: daySchema,
  groups: { score: scoreSchema.nullable() },
  shelfOf: monthOf,
  atLaunch: monthOf,
});

export interface ScoreFacts {
  today: Day;
  entries: readonly WellnessEntry[];
  /** `due`: those whose time has come, and any already taken. `marked`: those that a person answered. */
  doses: { due: number; taken: number; marked: number };
  /** When each finished fix was done. */
  fixesDoneAt: readonly number[];
}

function sleepPoints(minutes: number | null): number {
  if (minutes === null) return 0;
  const hours = minutes / 60;
  if (hours >= 7 && hours <= 9) return SCORE_PART_MAXIMUMS.sleep;
  return hours >= 6 && hours <= 10 ? 15 : 5;
}

/** Null, shown as a dash, until the day has something to score. */
export function dailyScore({ today, entries, doses, fixesDoneAt }: ScoreFacts): DailyScore | null {
  const since = startOf(shiftDay(today, 1 - FIX_DAYS));
  const fixDoneLately = fixesDoneAt.some((doneAt) => doneAt >= since);
  const todays = entries.filter((entry) => entry.date === today && hasReadings(entry));
  if (todays.length === 0 && doses.marked === 0 && !fixDoneLately) return null;
  const valueOf = (metric: 'steps' | 'sleepMinutes') => trendOf(todays, metric, today, 1)[0]?.value ?? null;
  const most = SCORE_PART_MAXIMUMS;
  const parts = {
    steps: (Math.min(valueOf('steps') ?? 0, FULL_STEPS) * most.steps) / FULL_STEPS,
    sleep: sleepPoints(valueOf('sleepMinutes')),
    checkIn: checkInOn(todays, today) ? most.checkIn : 0,
    doses: doses.due === 0 ? most.doses : (doses.taken * most.doses) / doses.due,
    fix: fixDoneLately ? most.fix : 0,
  };
  const share = (part: ScorePart): number => parts[part] / most[part];
  const [best = null] = (Object.keys(most) as ScorePart[])
    .filter((part) => parts[part] > 0 && (part !== 'doses' || doses.due > 0))
    .sort((a, b) => share(b) - share(a));
  const total = Object.values(parts).reduce((sum, part) => sum + part);
  // Thirds that add up to exactly a half can fall just short of it in floating point.
  return { value: Math.round(total + 1e-9), parts, best };
}

export function dailyScoreEdit(day: Day, score: DailyScore | null): RecordEdit {
  return editOf(dailyScoreKind, day, { set: { score: score && { value: score.value, parts: score.parts } } });
}
