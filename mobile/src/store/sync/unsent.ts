import { features } from '../features';
import { forgetRefusals } from '../records/pushing';
import type { AppThunk, RootState } from '../types';
import { syncNow } from './index';

export function selectHasUnsent(state: RootState): boolean {
  return state.records.outbox.size > 0 || features.some((feature) => feature.countUnsent?.(state));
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
