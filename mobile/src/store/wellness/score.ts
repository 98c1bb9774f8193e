import {
  type DailyScore,
  dailyScore,
  dailyScoreEdit,
  dayOf,
  doseKind,
  doseTally,
  fixDoneTimes,
  fixKind,
  medicineKind,
  MINUTE_MS,
  monthOf,
  sameValue,
  wellnessKind,
} from '@home-safety/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { afterPaint } from '../afterPaint';
import { saveRecords, selectRecords, selectShelf } from '../records';
import { selectHasOwnPlan } from '../session/selectors';
import type { AppStore, RootState } from '../types';

const selectFixesDoneAt = createSelector([(state: RootState) => selectRecords(state, fixKind)], fixDoneTimes);

/** `minute` is the start of the current minute. */
export const selectDailyScore: (state: RootState, minute: number) => DailyScore | null = createSelector(
  [
    (state: RootState, minute: number) => selectShelf(state, wellnessKind, monthOf(dayOf(minute))),
    (state: RootState) => selectRecords(state, medicineKind),
    (state: RootState) => selectRecords(state, doseKind),
    selectFixesDoneAt,
    (_: RootState, minute: number) => minute,
  ],
  (entries, medicines, logs, fixesDoneAt, minute) => {
    const today = dayOf(minute);
    return dailyScore({ today, entries, fixesDoneAt, doses: doseTally({ medicines, logs }, today, minute) });
  },
  // The default cache would keep a result for every minute that the app has been open.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/**
 * Writes today's DailyScore record when this phone's own result changes. It never answers another device's
 * record, since two devices whose clocks disagree would then overwrite each other for ever.
 */
export function keepDailyScore(store: AppStore): () => void {
  let last: { day: string; score: DailyScore | null } | undefined;
  const soon = afterPaint(() => {
    if (!selectHasOwnPlan(store.getState())) return;
    const minute = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    const day = dayOf(minute);
    const score = selectDailyScore(store.getState(), minute);
    if (sameValue(score, last?.day === day ? last.score : null)) return;
    last = { day, score };
    void store.dispatch(saveRecords(() => [dailyScoreEdit(day, score)]));
  });
  const unsubscribe = store.subscribe(soon.request);
  return () => {
    unsubscribe();
    soon.cancel();
  };
}
