import { DAY_MS, dayOf, MINUTE_MS, shiftDay } from '../calendar';
import { type Dose, dosesOn, FOLLOW_UP_MS, type MedicineRecords } from '../medicines';

/** Android refuses more. iOS would keep 64. */
export const MAX_PENDING = 50;

const FOLLOW_UP_REACH_MS = 2 * DAY_MS;

/** A phone schedules only what is in the future, so "now" is a moment away. */
const RING_NOW_MS = 3_000;

export interface Reminder {
  /** The same for the same type and time, so scheduling it again replaces it. */
  id: string;
  /** `lastNotice` stands where the first reminder that did not fit would be, and asks to open the app. */
  type: 'dose' | 'followUp' | 'lastNotice';
  /** When it rings. */
  at: number;
  /** When its doses are due. */
  dueAt: number;
  doseIds: string[];
}

export interface PlanOptions {
  /** What has already rung on this phone. Nothing rings twice for a dose, wherever the clock goes. */
  rung?: readonly Reminder[];
  /** What the phone still holds for later. If the clock has jumped past one of its doses, that rings now. */
  waiting?: readonly Reminder[];
  /** How many places the queue has. */
  room?: number;
}

type RingType = Exclude<Reminder['type'], 'lastNotice'>;

const ringKey = (type: Reminder['type'], doseId: string): string => `${type} ${doseId}`;

function timesByDose(reminders: readonly Reminder[]): Map<string, number> {
  return new Map(reminders.flatMap(({ type, at, doseIds }) => doseIds.map((id) => [ringKey(type, id), at])));
}

/** What the phone's queue should hold, soonest first. The zone is the device's. */
export function planReminders(records: MedicineRecords, now: number, options: PlanOptions = {}): Reminder[] {
  const { room = MAX_PENDING } = options;
  const rung = timesByDose(options.rung ?? []);
  const waiting = timesByDose(options.waiting ?? []);

  function ringTime(type: RingType, dose: Dose): number | undefined {
    const at = type === 'dose' ? dose.dueAt : dose.dueAt + FOLLOW_UP_MS;
    const key = ringKey(type, dose.id);
    if (rung.has(key) || (type === 'followUp' && at > now + FOLLOW_UP_REACH_MS)) return undefined;
    if (at > now) return at;
    // A medicine added during the very minute of its dose still gets that reminder.
    const isOwed = waiting.has(key) || (type === 'dose' && now - at < MINUTE_MS);
    return isOwed ? Math.min(waiting.get(key) ?? Infinity, now + RING_NOW_MS) : undefined;
  }

  const reminders = new Map<string, Reminder>();
  function add(type: RingType, dose: Dose, at: number): void {
    const id = `${type}-${dose.dueAt}`;
    const doseIds = [...(reminders.get(id)?.doseIds ?? []), dose.id];
    reminders.set(id, { id, type, at, dueAt: dose.dueAt, doseIds });
  }

  // Every schedule repeats within a week of its start, so nine days without a dose mean no more.
  let emptyDays = 0;
  let firstRings = 0;
  for (let day = shiftDay(dayOf(now), -1); firstRings <= room && emptyDays < 10; day = shiftDay(day, 1)) {
    const doses = dosesOn(records, day).filter((dose) => dose.reminds && !dose.answer);
    for (const dose of doses) {
      const first = ringTime('dose', dose);
      const second = ringTime('followUp', dose);
      if (first !== undefined) add('dose', dose, first);
      if (second !== undefined && second > (first ?? 0) + MINUTE_MS) add('followUp', dose, second);
    }
    firstRings = [...reminders.values()].filter(({ type }) => type === 'dose').length;
    emptyDays = doses.length > 0 ? 0 : emptyDays + 1;
  }

  const plan = [...reminders.values()].sort((a, b) => a.at - b.at || a.dueAt - b.dueAt);
  const firstLeftOut = plan.length > room ? plan[room - 1] : undefined;
  if (!firstLeftOut) return plan;
  const { at } = firstLeftOut;
  return [
    ...plan.slice(0, room - 1),
    { id: `lastNotice-${at}`, type: 'lastNotice', at, dueAt: at, doseIds: [] },
  ];
}
