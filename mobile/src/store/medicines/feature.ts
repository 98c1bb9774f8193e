import { type Day, dayOf, MINUTE_MS } from '@home-safety/domain';
import { watchResume } from '../../device/foreground';
import { afterPaint } from '../afterPaint';
import type { AppStore, StoreFeature } from '../types';
import { closePastDays } from './thunks';

function closeEachDay(store: AppStore): () => void {
  let closedBefore: Day | undefined;
  const check = (): void => {
    const today = dayOf(Date.now());
    if (today !== closedBefore) void store.dispatch(closePastDays());
    closedBefore = today;
  };
  const interval = setInterval(check, MINUTE_MS);
  const stopWatchingResume = watchResume(check);
  const soon = afterPaint(check);
  soon.request();
  return () => {
    soon.cancel();
    clearInterval(interval);
    stopWatchingResume();
  };
}

export const medicinesFeature: StoreFeature = { start: closeEachDay };
