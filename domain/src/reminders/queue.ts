import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../calendar';
import { type Dose, findDoses, FOLLOW_UP_MS, type MedicineRecords } from '../medicines';
import { MAX_PENDING, planReminders, type Reminder } from './plan';

/** A reminder left showing for longer could be mistaken for the next day's. */
export const REMINDER_SHOWN_MS = 12 * HOUR_MS;

/** Longer than any change of zone can bring a dose round again. */
const RUNG_MEMORY_MS = 3 * DAY_MS;

/** For reading a reminder back from the phone's queue or from storage. */
export const reminderSchema: z.ZodType<Reminder> = z.object({
  id: z.string(),
  type: z.enum(['dose', 'followUp', 'lastNotice']),
  at: z.number(),
  dueAt: z.number(),
  doseIds: z.array(z.string()),
});

export interface QueueState {
  /** Scheduled on the phone, and not yet delivered. */
  pending: readonly Reminder[];
  /** Delivered, and still in the notification list. */
  shown: readonly Reminder[];
  /** The last run's `handedOver`. The phone keeps no history, so this is how rung reminders are known. */
  handedOver: readonly Reminder[];
  /** Pending notifications that are not reminders, such as a test. */
  others?: number;
}

export interface QueueChanges {
  /** Each must be pending afterwards. */
  plan: Reminder[];
  /** Ids to take out of the queue or the notification list, before scheduling. */
  cancel: string[];
  /** To keep for the next run. */
  handedOver: Reminder[];
}

/** What must change for the phone's queue and notification list to match the records. */
export function reconcileQueue(records: MedicineRecords, queue: QueueState, now: number): QueueChanges {
  const openDoses = ({ doseIds }: Reminder): Dose[] =>
    findDoses(records, doseIds).filter((dose) => dose.reminds && !dose.answer);

  // An inexact alarm can run late. While it is still true it is left alone: cancelling would lose it.
  const late = queue.pending.filter(
    (reminder) =>
      reminder.at <= now &&
      now - reminder.at < FOLLOW_UP_MS &&
      reminder.doseIds.length > 0 &&
      openDoses(reminder).filter((dose) => dose.dueAt === reminder.dueAt).length === reminder.doseIds.length,
  );
  const isPending = ({ id, at }: Reminder): boolean =>
    queue.pending.some((other) => other.id === id && other.at === at);
  const delivered = queue.handedOver.filter((reminder) => reminder.at <= now && !isPending(reminder));
  // iOS rings by the wall clock, so after a flight east a reminder can show before its recorded time.
  const rung = uniqueRings([...delivered, ...queue.shown, ...late]);

  const plan = planReminders(records, now, {
    rung,
    waiting: queue.pending.filter((reminder) => reminder.at > now),
    room: MAX_PENDING - late.length - (queue.others ?? 0),
  });

  const wanted = new Set([...plan, ...late].map(({ id }) => id));
  const stale = queue.shown.filter(
    (reminder) => now - reminder.at >= REMINDER_SHOWN_MS || openDoses(reminder).length === 0,
  );
  return {
    plan,
    cancel: [...queue.pending, ...stale].map(({ id }) => id).filter((id) => !wanted.has(id)),
    handedOver: [
      ...rung
        .filter(({ at }) => now - at < RUNG_MEMORY_MS)
        .map((it) => ({ ...it, at: Math.min(it.at, now) })),
      ...plan,
    ],
  };
}

function uniqueRings(reminders: Reminder[]): Reminder[] {
  return [...new Map(reminders.map((it) => [[it.id, ...it.doseIds].join(), it])).values()];
}
