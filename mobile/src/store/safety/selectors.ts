import {
  actionPlan,
  allRooms,
  answerKind,
  checkKind,
  currentCheckIds,
  type Fix,
  FIX_ORDER_ID,
  fixKind,
  fixOrderKind,
  readFixes,
  roomKind,
  type RoomOverview,
  roomOverviews,
  type SafetyRecords,
  unfinishedCheck,
} from '@home-safety/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord, selectRecords } from '../records';
import type { RootState } from '../types';

type Selector<Value> = (state: RootState) => Value;

const NO_ORDER: readonly string[] = [];
const memoized = createSelector.withTypes<RootState>();

const selectRooms: Selector<SafetyRecords['rooms']> = (state) => selectRecords(state, roomKind);
const selectChecks: Selector<SafetyRecords['checks']> = (state) => selectRecords(state, checkKind);
const selectAnswers: Selector<SafetyRecords['answers']> = (state) => selectRecords(state, answerKind);
const selectFixEntries: Selector<SafetyRecords['fixes']> = (state) => selectRecords(state, fixKind);

export const selectFixOrder: Selector<readonly string[]> = (state) =>
  selectRecord(state, fixOrderKind, FIX_ORDER_ID)?.fixIds ?? NO_ORDER;

export const selectSafetyRecords: Selector<SafetyRecords> = memoized(
  [selectRooms, selectChecks, selectAnswers, selectFixEntries, selectFixOrder],
  (rooms, checks, answers, fixes, order) => ({ rooms, checks, answers, fixes, order }),
);

export const selectFixes: Selector<readonly Fix[]> = (state) => readFixes(selectFixEntries(state));

const selectFixesById: Selector<Map<string, Fix>> = memoized(
  [selectFixes],
  (fixes) => new Map(fixes.map((fix) => [fix.id, fix])),
);

export function selectFix(state: RootState, fixId: string): Fix | undefined {
  return selectFixesById(state).get(fixId);
}

export const selectPlan: Selector<readonly Fix[]> = memoized(
  [selectFixEntries, selectFixOrder],
  (fixes, order) => actionPlan({ fixes, order }),
);

const selectPriorities: Selector<Map<string, number>> = memoized(
  [selectPlan],
  (plan) => new Map(plan.map((fix, index) => [fix.id, index + 1])),
);

/** Zero for a fix that is not open. */
export function selectPriority(state: RootState, fixId: string): number {
  return selectPriorities(state).get(fixId) ?? 0;
}

export const selectCurrentCheckIds: Selector<readonly string[]> = memoized([selectChecks], (checks) =>
  currentCheckIds(checks),
);

export const selectRoomOverviews: Selector<readonly RoomOverview[]> = memoized(
  [selectSafetyRecords],
  (records) => roomOverviews(records),
);

export const selectHasUnfinishedCheck: Selector<boolean> = memoized(
  [selectRooms, selectChecks],
  (rooms, checks) => allRooms(rooms).some((room) => !room.hidden && unfinishedCheck(checks, room.id)),
);
