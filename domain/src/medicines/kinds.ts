import { z } from 'zod';
import { type Day, daySchema, instantSchema, shiftDay } from '../calendar';
import { labelRefSchema } from '../labels';
import { type AnyKind, defineKind, type EntryOf, recordIdSchema } from '../records';
import { clockTimeSchema, weekdayOf } from './clockTime';
import { joinSchedules, scheduleSchema } from './schedule';

/** How far back the member can look, and so how much of the log is read at launch. */
export const DOSE_HISTORY_DAYS = 7;

export const medicineNameSchema = z
  .string()
  .max(120, 'Use 120 letters or fewer for the name.')
  .regex(/\S/, 'Type the name that is on the bottle or box.');

/** Kept exactly as typed: never parsed, and never filled from a label. */
export const doseTextSchema = z
  .string()
  .max(200, 'Use 200 letters or fewer for the dose.')
  .regex(/\S/, 'Type the dose as your bottle gives it.');

export const prescriptionNumberSchema = z.string().max(40, 'Use 40 letters or digits, or fewer.');

const MEDICINE_ID = '[A-Za-z0-9][\\w-]{0,63}';

export const medicineKind = defineKind({
  name: 'medicines',
  id: z.string().regex(new RegExp(`^${MEDICINE_ID}$`)),
  groups: {
    // One group, so that no merge can pair a name with another medicine's label.
    identity: z.strictObject({ name: medicineNameSchema, label: labelRefSchema.nullable() }),
    doseText: doseTextSchema,
    schedule: scheduleSchema,
    /** Null means the usual pharmacy. */
    pharmacyId: recordIdSchema.nullable(),
    prescriptionNumber: prescriptionNumberSchema.nullable(),
  },
  combine: { schedule: joinSchedules },
  shelfOf: (id) => id,
  atLaunch: true,
});
export type Medicine = EntryOf<typeof medicineKind>;

export function doseIdOf(day: Day, medicineId: string, slot: number): string {
  return `${day}.${medicineId}.${slot}`;
}

export function dayOfDose(doseId: string): Day {
  return doseId.slice(0, 10);
}

export function medicineIdOfDose(doseId: string): string {
  return doseId.slice(11, -2);
}

/** A shelf is one week of the log, named for its Sunday. */
function doseShelfOf(day: Day): string {
  return shiftDay(day, -weekdayOf(day));
}

export const doseKind = defineKind({
  name: 'doses',
  id: z
    .string()
    .regex(new RegExp(`^.{10}\\.${MEDICINE_ID}\\.[0-5]$`))
    .refine((id) => daySchema.safeParse(dayOfDose(id)).success),
  groups: {
    // The dose as it was when marked, so that later edits and deletion leave the log as it stands.
    mark: z.strictObject({
      status: z.enum(['due', 'taken', 'skipped']),
      /** When the member marked it. Null on the automatic skip, and after Undo. */
      at: instantSchema.nullable(),
      name: medicineNameSchema,
      doseText: doseTextSchema,
      time: clockTimeSchema,
    }),
  },
  shelfOf: (id) => doseShelfOf(dayOfDose(id)),
  atLaunch: (today) => doseShelfOf(shiftDay(today, -DOSE_HISTORY_DAYS)),
});
export type DoseLog = EntryOf<typeof doseKind>;

export const medicineKinds: readonly AnyKind[] = [medicineKind, doseKind];

/** What every rule about doses reads: the medicines on the list, and the log of the days in question. */
export interface MedicineRecords {
  medicines: readonly Medicine[];
  logs: readonly DoseLog[];
}
