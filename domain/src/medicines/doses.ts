import { type Day, dayOf, HOUR_MS, shiftDay } from '../calendar';
import { type ClockTime, instantOf } from './clockTime';
import { doseIdOf, type DoseLog, type Medicine, medicineIdOfDose, type MedicineRecords } from './kinds';
import { timesOn, timesUnder } from './schedule';

/** A dose can be marked this long before its time without a question. */
const EARLY_MARK_MS = HOUR_MS;

/** After this long unmarked, a dose gets its follow-up and is only ever asked about. */
export const FOLLOW_UP_MS = HOUR_MS;

const LAST_NIGHT_MS = 4 * HOUR_MS;

export type DoseAnswer = 'taken' | 'skipped';

export interface Dose {
  id: string;
  medicineId: string;
  name: string;
  doseText: string;
  day: Day;
  time: ClockTime;
  /** `day` and `time` on this device's clock. */
  dueAt: number;
  /** What the member said. The automatic skip is no answer. */
  answer: DoseAnswer | null;
  answeredAt: number | null;
  /** False once the medicine is deleted, or this time or weekday has left its schedule. */
  reminds: boolean;
}

export type DoseTiming = 'later' | 'due' | 'overdue';
export type DoseState = DoseAnswer | DoseTiming | 'notMarked';

/** A day's doses by time, then name: those its schedules give, and those only the log still knows. */
export function dosesOn({ medicines, logs }: MedicineRecords, day: Day): Dose[] {
  const dayLogs = logs.filter((log) => log.id.startsWith(day));
  const doses = new Map<string, Dose>();
  for (const medicine of medicines) {
    for (const dose of scheduledDoses(medicine, dayLogs, day)) doses.set(dose.id, dose);
  }
  for (const { id, mark } of dayLogs) {
    const medicineId = medicineIdOfDose(id);
    const scheduled = doses.get(id);
    const answer = mark.at === null || mark.status === 'due' ? null : mark.status;
    const isDeleted = !medicines.some((medicine) => medicine.id === medicineId);
    // Undo hands the dose back to the schedule. An automatic skip of a dose that the schedule
    // no longer gives came from a device that had not yet heard of the edit.
    if (!answer && (mark.status === 'due' || !(scheduled || isDeleted))) continue;
    const time = answer || !scheduled ? mark.time : scheduled.time;
    doses.set(id, {
      id,
      medicineId,
      name: mark.name,
      doseText: mark.doseText,
      day,
      time,
      dueAt: instantOf(day, time),
      answer,
      answeredAt: mark.at,
      reminds: scheduled?.reminds ?? false,
    });
  }
  return [...doses.values()].sort(
    (a, b) => a.dueAt - b.dueAt || compareNames(a.name, b.name) || compareNames(a.id, b.id),
  );
}

function scheduledDoses(medicine: Medicine, dayLogs: DoseLog[], day: Day): Dose[] {
  const markTimes = dayLogs
    .filter((log) => medicineIdOfDose(log.id) === medicine.id)
    .map((log) => log.mark.at ?? Infinity);
  const current = timesUnder(medicine.schedule.at(-1), day);
  return timesOn(medicine.schedule, day, Math.min(...markTimes)).map(({ slot, time }) => ({
    id: doseIdOf(day, medicine.id, slot),
    medicineId: medicine.id,
    name: medicine.identity.name,
    doseText: medicine.doseText,
    day,
    time,
    dueAt: instantOf(day, time),
    answer: null,
    answeredAt: null,
    reminds: current.some((it) => it.slot === slot),
  }));
}

export function compareNames(a: string, b: string): number {
  const [first, second] = [a.toLowerCase(), b.toLowerCase()];
  return Number(first > second) - Number(first < second);
}

export function doseStateOf(dose: Dose, now: number): DoseState {
  if (dose.answer) return dose.answer;
  if (dose.day < dayOf(now)) return 'notMarked';
  return doseTimingOf(dose, now);
}

/** Where the clock stands against a dose, marked or not. */
export function doseTimingOf({ dueAt }: Dose, now: number): DoseTiming {
  if (now < dueAt - EARLY_MARK_MS) return 'later';
  return now < dueAt + FOLLOW_UP_MS ? 'due' : 'overdue';
}

/** Yesterday's marks can still be corrected. Older ones stand. */
export function canMark(day: Day, now: number): boolean {
  return day >= shiftDay(dayOf(now), -1);
}

/** The first unmarked dose that is due or still to come. A schedule repeats within a week. */
export function nextDose(records: MedicineRecords, now: number): Dose | undefined {
  for (let ahead = 0; ahead <= 8; ahead += 1) {
    const dose = dosesOn(records, shiftDay(dayOf(now), ahead)).find((candidate) =>
      ['due', 'later'].includes(doseStateOf(candidate, now)),
    );
    if (dose) return dose;
  }
  return undefined;
}

/** Today's doses, with those just either side of midnight: at 00:10 the dose on one's mind is last night's. */
export function dosesAround(records: MedicineRecords, now: number): Dose[] {
  const today = dayOf(now);
  return [
    ...dosesOn(records, shiftDay(today, -1)).filter((dose) => now - dose.dueAt < LAST_NIGHT_MS),
    ...dosesOn(records, today),
    ...dosesOn(records, shiftDay(today, 1)).filter((dose) => doseTimingOf(dose, now) === 'due'),
  ];
}

export interface DoseTally {
  /** Doses whose time has come, plus any already taken. */
  due: number;
  taken: number;
  /** Doses that the member marked, as taken or not. */
  marked: number;
}

export function doseTally(records: MedicineRecords, day: Day, now: number): DoseTally {
  const doses = dosesOn(records, day);
  return {
    due: doses.filter((dose) => dose.dueAt <= now || dose.answer === 'taken').length,
    taken: doses.filter((dose) => dose.answer === 'taken').length,
    marked: doses.filter((dose) => dose.answer).length,
  };
}
