import { z } from 'zod';
import { dayOf, shiftDay, startOf } from '../calendar';
import type { LabelRef } from '../labels';
import { editOf, type RecordEdit, sameValue } from '../records';
import { type ClockTime, clockTimeSchema } from './clockTime';
import { type Dose, dosesOn, nextDose } from './doses';
import {
  doseTextSchema,
  type Medicine,
  medicineKind,
  medicineNameSchema,
  type MedicineRecords,
  prescriptionNumberSchema,
} from './kinds';
import { EVERY_WEEKDAY, MAX_TIMES_A_DAY, type Routine, routineOf, timesUnder, withRoutine } from './schedule';

export const HOW_OFTEN = ['daily', 'someDays', 'noReminders'] as const;
export type HowOften = (typeof HOW_OFTEN)[number];

/** A medicine as its form holds it. */
export interface MedicineDraft {
  name: string;
  label: LabelRef | null;
  doseText: string;
  /** Has no default: a weekly medicine that rings daily can kill. */
  howOften: HowOften | null;
  weekdays: number[];
  times: ClockTime[];
  pharmacyId: string | null;
  prescriptionNumber: string;
}

export const BLANK_MEDICINE: MedicineDraft = {
  name: '',
  label: null,
  doseText: '',
  howOften: null,
  weekdays: [],
  times: [],
  pharmacyId: null,
  prescriptionNumber: '',
};

const FIELD_RULES = {
  name: medicineNameSchema,
  doseText: doseTextSchema,
  howOften: z.enum(HOW_OFTEN, 'Choose how often you take it.'),
  weekdays: z.array(z.int()).min(1, 'Choose at least one day.'),
  times: z
    .array(clockTimeSchema)
    .min(1, 'Choose at least one time.')
    .max(MAX_TIMES_A_DAY, `Choose up to ${MAX_TIMES_A_DAY} times a day.`),
  prescriptionNumber: prescriptionNumberSchema,
};
export type MedicineField = keyof typeof FIELD_RULES;

/** What is wrong with one field, in words to show beside it. */
export function medicineFieldProblem(draft: MedicineDraft, field: MedicineField): string | undefined {
  if (field === 'weekdays' && draft.howOften !== 'someDays') return undefined;
  if (field === 'times' && draft.howOften === 'noReminders') return undefined;
  return FIELD_RULES[field].safeParse(draft[field]).error?.issues[0]?.message;
}

export function howOftenOf({ weekdays }: Routine): HowOften {
  if (weekdays.length === 0) return 'noReminders';
  return weekdays.length === EVERY_WEEKDAY.length ? 'daily' : 'someDays';
}

export function draftOfMedicine(medicine: Medicine): MedicineDraft {
  const routine = routineOf(medicine.schedule);
  const howOften = howOftenOf(routine);
  return {
    ...medicine.identity,
    doseText: medicine.doseText,
    howOften,
    // Changing from every day to certain days must not start with all seven ticked.
    weekdays: howOften === 'someDays' ? routine.weekdays : [],
    times: routine.times,
    pharmacyId: medicine.pharmacyId,
    prescriptionNumber: medicine.prescriptionNumber ?? '',
  };
}

export function routineOfDraft({ howOften, weekdays, times }: MedicineDraft): Routine {
  if (howOften === 'noReminders') return { weekdays: [], times: [] };
  return {
    weekdays: EVERY_WEEKDAY.filter((weekday) => howOften === 'daily' || weekdays.includes(weekday)),
    times: [...new Set(times)].sort(),
  };
}

const nameKey = (name: string): string => name.toLowerCase().replace(/[\s.,-]+/g, '');

/** Another medicine on the list with this name, whatever its case and spacing. */
export function namesakeOf(medicines: readonly Medicine[], id: string, name: string): Medicine | undefined {
  return medicines.find((other) => other.id !== id && nameKey(other.identity.name) === nameKey(name));
}

function medicineFrom(records: MedicineRecords, id: string, draft: MedicineDraft, now: number): Medicine {
  const problem = (Object.keys(FIELD_RULES) as MedicineField[])
    .map((field) => medicineFieldProblem(draft, field))
    .find(Boolean);
  if (problem) throw new Error(problem);
  const held = records.medicines.find((medicine) => medicine.id === id);
  const startsAt = !held && wasTakenThenDeleted(records, draft.name, now) ? startOfTomorrow(now) : now;
  return {
    id,
    identity: { name: draft.name.trim().replace(/\s+/g, ' '), label: draft.label },
    doseText: draft.doseText,
    schedule: withRoutine(held?.schedule ?? [], routineOfDraft(draft), startsAt),
    pharmacyId: draft.pharmacyId,
    prescriptionNumber: draft.prescriptionNumber.trim() || null,
  };
}

const startOfTomorrow = (now: number): number => startOf(shiftDay(dayOf(now), 1));

/** Deleting a medicine and adding it again is an edit too, and must not bring a second dose today. */
function wasTakenThenDeleted(records: MedicineRecords, name: string, now: number): boolean {
  return dosesOn(records, dayOf(now)).some(
    (dose) =>
      dose.answer === 'taken' &&
      nameKey(dose.name) === nameKey(name) &&
      !records.medicines.some((medicine) => medicine.id === dose.medicineId),
  );
}

interface MedicineInput {
  id: string;
  draft: MedicineDraft;
}

/** Adds or changes a medicine. Throws if a field has a problem. */
export function saveMedicine(records: MedicineRecords, input: MedicineInput, now: number): RecordEdit[] {
  const { id, ...values } = medicineFrom(records, input.id, input.draft, now);
  return [editOf(medicineKind, id, { set: values })];
}

export function deleteMedicine(id: string): RecordEdit[] {
  return [editOf(medicineKind, id, { set: { removed: true } })];
}

/** Today's times, when they still differ from the medicine's schedule because a change starts tomorrow. */
export function timesKeptToday(
  medicine: Medicine,
  logs: MedicineRecords['logs'],
  now: number,
): ClockTime[] | null {
  const today = dayOf(now);
  const latest = medicine.schedule.at(-1);
  if (!latest || latest.day < today || (latest.day === today && medicine.schedule.length === 1)) return null;
  const kept = dosesOn({ medicines: [medicine], logs }, today)
    .filter((dose) => dose.medicineId === medicine.id)
    .map((dose) => dose.time);
  const wanted = timesUnder(latest, today).map(({ time }) => time);
  return sameValue(kept, wanted) ? null : kept;
}

/** What saving would do, for reading back first. */
export function previewMedicine(
  records: MedicineRecords,
  { id, draft }: MedicineInput,
  now: number,
): { next: Dose | undefined; keptToday: ClockTime[] | null } {
  const medicine = medicineFrom(records, id, draft, now);
  return {
    next: nextDose({ medicines: [medicine], logs: records.logs }, now),
    keptToday: timesKeptToday(medicine, records.logs, now),
  };
}
