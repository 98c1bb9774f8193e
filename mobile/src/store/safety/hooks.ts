import {
  answerKind,
  answersOfCheck,
  type CheckAnswers,
  type CheckEntry,
  checkKind,
  type Fix,
  type RoomOverview,
} from '@home-safety/domain';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../hooks';
import { selectShelf, useRecords, useShelves } from '../records';
import { selectCurrentCheckIds, selectFix, selectRoomOverviews } from './selectors';

export function useFix(fixId: string): Fix | undefined {
  return useAppSelector((state) => selectFix(state, fixId), shallowEqual);
}

/** Every check, however old. Undefined until they have been read. */
export function useAllChecks(): readonly CheckEntry[] | undefined {
  const checks = useRecords(checkKind);
  return useShelves(checkKind, 'all') ? checks : undefined;
}

/** Undefined until they have been read. With no check, there are none. */
export function useAnswers(checkId = ''): CheckAnswers | undefined {
  const isRead = useShelves(answerKind, [checkId]);
  const entries = useAppSelector((state) => selectShelf(state, answerKind, checkId));
  return useMemo(() => (isRead ? answersOfCheck(entries, checkId) : undefined), [isRead, entries, checkId]);
}

/** Undefined until each room's latest answers have been read. */
export function useRoomOverviews(): readonly RoomOverview[] | undefined {
  const hasChecks = useShelves(checkKind, 'all');
  const hasAnswers = useShelves(answerKind, useAppSelector(selectCurrentCheckIds));
  const overviews = useAppSelector(selectRoomOverviews);
  return hasChecks && hasAnswers ? overviews : undefined;
}
