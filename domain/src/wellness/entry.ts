import { z } from 'zod';
import { type Day, daySchema, monthOf } from '../calendar';
import { type Changes, defineKind, editOf, type EntryOf, type RecordEdit } from '../records';
import { WEARABLE_BRANDS, type WearableBrand, wearableBrandSchema } from './wearables';

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const WELLNESS_LIMITS = {
  steps: { min: 0, max: 100_000 },
  sleepMinutes: { min: 0, max: 24 * 60 },
  weightKg: { min: 20, max: 300 },
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  noteLength: 280,
} as const;

const { steps, sleepMinutes, weightKg, systolic, diastolic, noteLength } = WELLNESS_LIMITS;

function between({ min, max }: { min: number; max: number }, message: string): z.ZodNumber {
  return z.number().min(min, message).max(max, message);
}

const bloodPressureSchema = z
  .strictObject({
    systolic: between(systolic, `Type a top number from ${systolic.min} to ${systolic.max}.`).int(),
    diastolic: between(diastolic, `Type a lower number from ${diastolic.min} to ${diastolic.max}.`).int(),
  })
  .refine((pair) => pair.diastolic < pair.systolic, {
    path: ['diastolic'],
    error: 'Lower number must be smaller',
    when: (soFar) => soFar.issues.length === 0,
  });

/** What a day can hold. The form, the server and the wearable sync all check values with this. */
export const readingsSchema = z.strictObject({
  mood: z.literal(MOODS).nullable(),
  steps: between(steps, 'Type a number of steps from 0 to 100,000.').int().nullable(),
  sleepMinutes: between(sleepMinutes, 'Type a number of hours from 0 to 24.').int().nullable(),
  weightKg: between(weightKg, `Type a weight from ${weightKg.min} to ${weightKg.max} kilograms.`).nullable(),
  pressure: bloodPressureSchema.nullable(),
  note: z.string().min(1).max(noteLength, `Shorten the note to ${noteLength} characters.`).nullable(),
});
export type Readings = z.infer<typeof readingsSchema>;

export const NO_READINGS: Readings = {
  mood: null,
  steps: null,
  sleepMinutes: null,
  weightKg: null,
  pressure: null,
  note: null,
};

export function hasReadings(readings: Readings): boolean {
  return Object.keys(NO_READINGS).some((name) => readings[name as keyof Readings] !== null);
}

/** A day has one check-in, and one entry for each brand. */
export function wellnessId(day: Day, provider: WearableBrand | null = null): string {
  return `${day}.${provider ?? 'manual'}`;
}

const entries = defineKind({
  name: 'wellness',
  groups: {
    date: daySchema,
    source: z.enum(['manual', 'wearable']),
    provider: wearableBrandSchema.nullable(),
    ...readingsSchema.shape,
  },
  shelfOf: monthOf,
  atLaunch: monthOf,
  serverOnly: (id) => WEARABLE_BRANDS.some((brand) => id.endsWith(`.${brand}`)),
});

export const wellnessKind: typeof entries = {
  ...entries,
  // Otherwise a phone could pass off a typed value as a wearable's, or keep two check-ins for a day.
  schema: entries.schema.refine(
    ({ id, values: { date, source, provider } }) =>
      id === wellnessId(date, provider) && (source === 'manual') === (provider === null),
    'This entry does not match its day and source.',
  ),
};
export type WellnessEntry = EntryOf<typeof wellnessKind>;

/** Sets the given readings of a day's check-in, or of a brand's entry, and leaves the others as they are. */
export function wellnessEdit(
  date: Day,
  provider: WearableBrand | null,
  set: Changes<Readings>['set'],
): RecordEdit {
  return editOf(wellnessKind, wellnessId(date, provider), {
    fallback: { date, source: provider ? 'wearable' : 'manual', provider, ...NO_READINGS },
    set,
  });
}

export function checkInOn(held: readonly WellnessEntry[], day: Day): WellnessEntry | undefined {
  return held.find((entry) => entry.id === wellnessId(day) && hasReadings(entry));
}
