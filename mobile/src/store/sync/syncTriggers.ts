import { isInForeground, watchResume } from '../../device/foreground';
import { watchConnection } from '../../device/network';
import type { AppStore } from '../types';
import type { SyncRunner } from './syncRunner';
import { connectionChanged } from './syncSlice';

// Long enough for the tap to be drawn first, and for quick taps to share one call.
const SEND_DELAY_MS = 700;
const REFRESH_EVERY_MS = 30_000;

/** Starts a sync at launch, after an edit, on resume, on reconnecting and at intervals. */
export function startSyncTriggers(store: AppStore, sync: SyncRunner): () => void {
  const refresh = (): void => void sync.request(true);
  let sendTimer: ReturnType<typeof setTimeout> | undefined;
  let { outbox } = store.getState().records;

  const stopWatchingEdits = store.subscribe(() => {
    const before = outbox;
    outbox = store.getState().records.outbox;
    if (outbox === before || outbox.size < before.size || sendTimer) return;
    sendTimer = setTimeout(() => {
      sendTimer = undefined;
      void sync.request(false);
    }, SEND_DELAY_MS);
  });
  const stopWatchingConnection = watchConnection((online) => {
    if (online === store.getState().sync.online) return;
    store.dispatch(connectionChanged(online));
    if (online) refresh();
  });
  const stopWatchingResume = watchResume(refresh);
  const interval = setInterval(() => {
    if (isInForeground() && !sync.isBackingOff) refresh();
  }, REFRESH_EVERY_MS);
  refresh();

  return () => {
    stopWatchingEdits();
    stopWatchingConnection();
    stopWatchingResume();
    clearInterval(interval);
    clearTimeout(sendTimer);
    sync.stop();
  };
}
