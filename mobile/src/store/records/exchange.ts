import { pullAll } from './pulling';
import { pushOutbox, resendShelves } from './pushing';
import type { RecordsThunk } from './recordsThunk';

/** Sends the outbox and takes what other devices sent. Safe to repeat after failing at any point. */
export function exchangeRecords(): RecordsThunk<Promise<void>> {
  return async (dispatch, _, { vault }) => {
    // Only a phone that holds a cursor can notice a restore, so it gets one before it sends anything.
    if (vault.progress.cursor === null) await dispatch(pullAll());
    await dispatch(pushOutbox());
    await dispatch(pullAll());
    await dispatch(resendShelves());
  };
}
