import { sameValue } from '@home-safety/domain';
import { isAxiosError } from 'axios';
import { getStanding } from '../../api/account';
import { type Problem, problemOf } from '../../api/problem';
import { features } from '../features';
import { exchangeRecords } from '../records/exchange';
import { selectHasOwnPlan, selectIsSignedIn } from '../session/selectors';
import { sessionEnded, standingChanged } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { syncFinished } from './syncSlice';

function refreshStanding(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const standing = await getStanding(api);
    if (!standing.planActive) dispatch(sessionEnded({ reason: 'plan_inactive' }));
    else if (!sameValue(standing, getState().session.standing)) dispatch(standingChanged(standing));
  };
}

function exchangeOwnRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectHasOwnPlan(getState())) await dispatch(exchangeRecords());
  };
}

/** Every step of one sync. A step that fails does not hold back the others. */
export function runSync(refresh: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { report }) => {
    const sends = [exchangeOwnRecords, ...features.map((feature) => feature.send)];
    const steps = refresh
      ? [refreshStanding, ...sends, ...features.map((feature) => feature.refresh)]
      : sends;
    let problem: Problem | undefined;
    for (const step of steps) {
      if (!selectIsSignedIn(getState())) return false;
      try {
        if (step) await dispatch(step());
      } catch (error) {
        if (!isAxiosError(error)) report(error);
        problem ??= problemOf(error);
      }
    }
    dispatch(syncFinished(problem ?? 'sent'));
    return !problem;
  };
}
