import { findDoses, reconcileQueue, type Reminder, sameValue } from '@home-safety/domain';
import PQueue from 'p-queue';
import { phoneTimeZone } from '../../device/locale';
import { notifier } from '../../device/notifier';
import type { HeldNotice } from '../../device/notifierTypes';
import { selectMedicineRecords } from '../medicines/selectors';
import type { AppThunk } from '../types';
import { payloadOf, reminderContent, testContent } from './content';
import { queueRead, remindersHandedOver, zoneSeen } from './slices';

export const TEST_DELAY_MS = 10_000;
const TEST_ID = 'test';
const ABOUT_TO_RING_MS = 2_000;

// The phone has one queue whichever store is open, so everything that changes it takes turns here.
const turns = new PQueue({ concurrency: 1 });
let owner: string | undefined;
/** The alarm permission and the zone under which this process last wrote the whole queue. */
let writtenUnder: string | undefined;

/** Only the account that holds the queue may write to it. Returns the way to let go. */
export function holdQueue(accountId: string): () => void {
  owner = accountId;
  writtenUnder = undefined;
  return () => void (owner = undefined);
}

/** The one place where reminders are scheduled. It never rejects: a failure shows on Medicines. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return async (dispatch) => void (await dispatch(inTurn(matchPlan(false))));
}

/** Goes through the same queue and channel as a real one. Resolves to whether it was scheduled. */
export function sendTestReminder(): AppThunk<Promise<boolean>> {
  return inTurn(matchPlan(true));
}

export function cancelAllNotices(): AppThunk<Promise<void>> {
  return () =>
    turns.add(async () => {
      const held = [...(await notifier.pending()), ...(await notifier.shown())];
      await Promise.all(held.map(({ id }) => notifier.cancel(id)));
    });
}

function inTurn(work: AppThunk<Promise<boolean>>): AppThunk<Promise<boolean>> {
  return (dispatch, _, { accountId, report }) =>
    turns.add(async () => {
      if (owner !== accountId) return false;
      const worked = await dispatch(work).catch((error: unknown) => {
        report(error);
        return false;
      });
      if (!worked) writtenUnder = undefined;
      dispatch(queueRead({ failed: !worked }));
      return worked;
    });
}

function matchPlan(withTest: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { accountId, flush, report }) => {
    const audience = { accountId, sound: getState().preferences.reminderSound };
    const isOurs = (notice: HeldNotice): boolean => payloadOf(notice)?.accountId === accountId;
    const remindersIn = (notices: HeldNotice[]): Reminder[] =>
      notices.filter(isOurs).flatMap((notice) => payloadOf(notice)?.reminder ?? []);

    const permission = await notifier.permission(audience.sound);
    const pending = await notifier.pending();
    const shown = await notifier.shown();
    // Read after the queue, so that a reminder which rang meanwhile is not taken for a lost one.
    const now = Date.now();
    const records = selectMedicineRecords(getState());
    const memory = getState().reminderMemory;
    const { plan, cancel, handedOver } = reconcileQueue(
      records,
      {
        pending: remindersIn(pending),
        shown: remindersIn(shown),
        handedOver: memory.handedOver,
        others: Number(withTest || pending.some(({ id }) => id === TEST_ID)),
      },
      now,
    );

    const zone = { name: phoneTimeZone(), offset: new Date(now).getTimezoneOffset() };
    if (!sameValue(zone, memory.zone)) dispatch(zoneSeen({ zone, hasReminders: plan.length > 0 }));
    if (!sameValue(handedOver, memory.handedOver)) {
      dispatch(remindersHandedOver(handedOver));
      await flush();
    }

    const strangers = [...pending, ...shown].filter((notice) => !isOurs(notice)).map(({ id }) => id);
    await Promise.all([...cancel, ...strangers].map((id) => notifier.cancel(id)));

    // After a force stop, Android has dropped the alarms that notifee still lists. So a launch trusts nothing.
    const conditions = JSON.stringify([permission, zone.name]);
    const trusted = conditions === writtenUnder ? pending : [];
    const doses = findDoses(
      records,
      plan.flatMap(({ doseIds }) => doseIds),
    );
    const failures: unknown[] = [];
    for (const reminder of plan) {
      const itsDoses = doses.filter(({ id }) => reminder.doseIds.includes(id));
      const content = reminderContent(reminder, itsDoses, audience);
      const isHeld = (notices: HeldNotice[]): boolean =>
        notices.some((held) => held.id === reminder.id && sameValue(held.content, content));
      // One that is ringing as this loop runs must not be put back.
      if (isHeld(trusted) || (reminder.at <= Date.now() + ABOUT_TO_RING_MS && isHeld(pending))) continue;
      await notifier
        .schedule(reminder.id, reminder.at, content)
        .catch((error: unknown) => failures.push(error));
    }
    writtenUnder = conditions;
    if (withTest) await notifier.schedule(TEST_ID, Date.now() + TEST_DELAY_MS, testContent(audience));
    if (failures.length > 0 && permission.allowed) report(failures[0]);

    const queued = remindersIn(await notifier.pending());
    const times = queued.filter(({ type, at }) => type !== 'lastNotice' && at > now).map(({ at }) => at);
    dispatch(
      queueRead({
        permission,
        nextAt: times.length > 0 ? Math.min(...times) : null,
        lastAt: times.length > 0 ? Math.max(...times) : null,
        shown: await notifier.shown(),
      }),
    );
    const isQueued = ({ id, at }: Reminder): boolean => at <= Date.now() || queued.some((it) => it.id === id);
    return failures.length === 0 && plan.every(isQueued);
  };
}
