import { HOUR_MS } from '@home-safety/domain';
import { watchResume } from '../../device/foreground';
import { afterPaint } from '../afterPaint';
import { selectMedicineRecords } from '../medicines/selectors';
import type { AppStore, StoreFeature } from '../types';
import { cancelAllNotices, holdQueue, reconcileReminders } from './reconciler';
import { reminderMemorySlice, reminderStatusSlice } from './slices';

export const remindersReducers = {
  reminderMemory: reminderMemorySlice.reducer,
  reminderStatus: reminderStatusSlice.reducer,
};

/** Reconciles at launch, on resume, after any change that a reminder depends on, and hourly while open. */
function keepQueueTrue(store: AppStore): () => void {
  const letGo = holdQueue(store.getState().session.standing?.user.id ?? '');
  const run = (): void => void store.dispatch(reconcileReminders());
  const soon = afterPaint(run);

  const inputs = (): unknown[] => [
    selectMedicineRecords(store.getState()),
    store.getState().preferences.reminderSound,
  ];
  let seen = inputs();
  const unsubscribe = store.subscribe(() => {
    const before = seen;
    seen = inputs();
    if (seen.some((input, index) => input !== before[index])) soon.request();
  });
  const stopWatchingResume = watchResume(run);
  const interval = setInterval(run, HOUR_MS);
  soon.request();

  return () => {
    letGo();
    unsubscribe();
    stopWatchingResume();
    clearInterval(interval);
    soon.cancel();
  };
}

export const remindersFeature: StoreFeature = {
  persisted: ['reminderMemory'],
  start: keepQueueTrue,
  leave: cancelAllNotices,
};
