import { HOUR_MS } from '@home-safety/domain';
import { isInForeground, watchResume } from '../../device/foreground';
import { selectMedicineRecords } from '../medicines/selectors';
import type { AppStore, StoreFeature } from '../types';
import { cancelAllNotices, holdQueue, reconcileReminders } from './reconciler';
import { reminderMemorySlice, reminderStatusSlice } from './slices';

// Long enough for the tap, or Home, to be drawn first.
const AFTER_PAINT_MS = 120;

export const remindersReducers = {
  reminderMemory: reminderMemorySlice.reducer,
  reminderStatus: reminderStatusSlice.reducer,
};

/** Reconciles at launch, on resume, after any change that a reminder depends on, and hourly while open. */
function keepQueueTrue(store: AppStore): () => void {
  const letGo = holdQueue(store.getState().session.standing?.user.id ?? '');
  const run = (): void => void store.dispatch(reconcileReminders());
  let timer: ReturnType<typeof setTimeout> | undefined;
  const runSoon = (): void => {
    clearTimeout(timer);
    // Android's timers stand still in the background.
    if (isInForeground()) timer = setTimeout(run, AFTER_PAINT_MS);
    else run();
  };

  const inputs = (): unknown[] => [
    selectMedicineRecords(store.getState()),
    store.getState().preferences.reminderSound,
  ];
  let seen = inputs();
  const unsubscribe = store.subscribe(() => {
    const before = seen;
    seen = inputs();
    if (seen.some((input, index) => input !== before[index])) runSoon();
  });
  const stopWatchingResume = watchResume(run);
  const interval = setInterval(run, HOUR_MS);
  runSoon();

  return () => {
    letGo();
    unsubscribe();
    stopWatchingResume();
    clearInterval(interval);
    clearTimeout(timer);
  };
}

export const remindersFeature: StoreFeature = {
  persisted: ['reminderMemory'],
  start: keepQueueTrue,
  leave: cancelAllNotices,
};
