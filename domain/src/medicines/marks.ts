import { dayOf, lastDays, shiftDay } from '../calendar';
import { editOf, type RecordEdit } from '../records';
import { canMark, type Dose, type DoseAnswer, dosesOn } from './doses';
import { dayOfDose, DOSE_HISTORY_DAYS, doseKind, type DoseLog, type MedicineRecords } from './kinds';

type Mark = DoseLog['mark'];

function markOf({ name, doseText, time }: Dose, status: Mark['status'], at: Mark['at']): { mark: Mark } {
  return { mark: { status, at, name, doseText, time } };
}

/** The doses with these ids that still exist, in order of time. */
export function findDoses(records: MedicineRecords, doseIds: readonly string[]): Dose[] {
  return [...new Set(doseIds.map(dayOfDose))]
    .sort()
    .flatMap((day) => dosesOn(records, day))
    .filter((dose) => doseIds.includes(dose.id));
}

/** A dose that has an answer keeps it, so a double tap or a repeated event changes nothing. */
export function answerDoses(
  records: MedicineRecords,
  { doseIds, answer }: { doseIds: readonly string[]; answer: DoseAnswer },
  now: number,
): RecordEdit[] {
  return findDoses(records, doseIds)
    .filter((dose) => !dose.answer && canMark(dose.day, now))
    .map((dose) => editOf(doseKind, dose.id, { set: markOf(dose, answer, now) }));
}

export function undoAnswer(records: MedicineRecords, doseId: string, now: number): RecordEdit[] {
  return findDoses(records, [doseId])
    .filter((dose) => dose.answer && canMark(dose.day, now))
    .map((dose) =>
      editOf(doseKind, dose.id, { set: markOf(dose, dose.day < dayOf(now) ? 'skipped' : 'due', null) }),
    );
}

/** Stores past days' unmarked doses as skipped. A mark from any device, however old, beats this one. */
export function skipUnmarkedDoses(records: MedicineRecords, now: number): RecordEdit[] {
  const logged = new Set(records.logs.map((log) => log.id));
  return lastDays(shiftDay(dayOf(now), -1), DOSE_HISTORY_DAYS)
    .flatMap((day) => dosesOn(records, day))
    .filter((dose) => !logged.has(dose.id))
    .map((dose) => editOf(doseKind, dose.id, { fallback: markOf(dose, 'skipped', null) }));
}
