import { useCallback, useState } from 'react';
import type { Outcome } from '../../store/circle';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { problemText } from '../shared/problemText';

interface Attempt {
  attempt: <Value>(call: AppThunk<Promise<Outcome<Value>>>) => Promise<Outcome<Value>>;
  isBusy: boolean;
  /** Why the last attempt failed, in plain words. */
  failure: string | null;
}

/** Runs something that needs the server, and keeps its progress for the screen. */
export function useAttempt(): Attempt {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<Omit<Attempt, 'attempt'>>({ isBusy: false, failure: null });
  const attempt = useCallback<Attempt['attempt']>(
    async (call) => {
      setProgress({ isBusy: true, failure: null });
      const outcome = await dispatch(call);
      setProgress({ isBusy: false, failure: outcome.ok ? null : problemText(outcome.problem) });
      return outcome;
    },
    [dispatch],
  );
  return { attempt, ...progress };
}
