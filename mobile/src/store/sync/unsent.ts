import { features } from '../features';
import { forgetRefusals } from '../records/pushing';
import type { AppThunk, RootState } from '../types';
import { syncNow } from './index';

export function selectUnsentCount(state: RootState): number {
  return features.reduce(
    (sum, feature) => sum + (feature.countUnsent?.(state) ?? 0),
    state.records.outbox.size,
  );
}

/** What the server said of the first record that it would not take. */
export function selectRefusal(state: RootState): string | undefined {
  return [...state.records.outbox.values()].find((entry) => entry.refusal !== undefined)?.refusal;
}

export function trySendingAgain(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    await dispatch(forgetRefusals());
    return dispatch(syncNow());
  };
}
