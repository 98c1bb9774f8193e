import type { AppThunk, RootState } from '../types';

/** Sends everything that is waiting. Resolves to whether it all got through. */
export function sendNow(): AppThunk<Promise<boolean>> {
  return (_, __, { sync }) => sync.request(false);
}

/** Sends what is waiting, then fetches what the server owns. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return (_, __, { sync }) => sync.request(true);
}

export function selectIsOnline(state: RootState): boolean {
  return state.sync.online;
}
