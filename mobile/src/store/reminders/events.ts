import { REMINDER_SHOWN_MS } from '@home-safety/domain';
import { notifier } from '../../device/notifier';
import type { NoticeEvent, NoticePermission } from '../../device/notifierTypes';
import { markDoses } from '../medicines/thunks';
import { screenRequested } from '../screenRequestSlice';
import type { AppThunk } from '../types';
import { payloadOf } from './content';
import { reconcileReminders } from './reconciler';
import { permissionAsked } from './slices';

/** Safe to repeat: Android can report one press twice. */
export function handleNotice(event: NoticeEvent): AppThunk<Promise<void>> {
  return async (dispatch, _, { accountId }) => {
    const payload = payloadOf(event);
    if (payload?.accountId === accountId && event.type !== 'delivered') {
      const { reminder, screen } = payload;
      // An old reminder is easily taken for today's, so it only opens its dose, which shows the day.
      const isFresh = reminder && Date.now() - reminder.at < REMINDER_SHOWN_MS;
      if (event.type === 'taken' && event.content.offersTaken && isFresh)
        await dispatch(markDoses(reminder.doseIds, 'taken'));
      if (screen) dispatch(screenRequested(screen));
      else if (reminder) dispatch(screenRequested({ name: 'Doses', params: { doseIds: reminder.doseIds } }));
    }
    await dispatch(reconcileReminders());
  };
}

/** For the page's own reminder, which no system takes away once it is answered. */
export function closeNotice(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await notifier.cancel(id);
    await dispatch(reconcileReminders());
  };
}

export function askForReminders(): AppThunk<Promise<void>> {
  return async (dispatch, _, { report }) => {
    await notifier.askPermission().catch(report);
    await dispatch(reconcileReminders());
    dispatch(permissionAsked());
  };
}

export function openReminderSettings(which: keyof NoticePermission): AppThunk<Promise<void>> {
  return (_, __, { report }) => notifier.openSettings(which).catch(report);
}
