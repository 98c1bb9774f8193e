import type { AnyKind, Entry, Groups, RecordKind } from '@home-safety/domain';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks';
import { loadShelves, type ShelfNames, unreadPaths } from './loading';
import { selectRecord, selectRecords } from './selectors';
import { splitPath } from './shelf';

export function useRecords<V extends Groups>(kind: RecordKind<V>): readonly Entry<V>[] {
  return useAppSelector((state) => selectRecords(state, kind));
}

export function useRecord<V extends Groups>(kind: RecordKind<V>, id: string | null): Entry<V> | undefined {
  return useAppSelector((state) => (id === null ? undefined : selectRecord(state, kind, id)));
}

/** Reads shelves that were not needed at launch. True once they are in the store. */
export function useShelves(kind: AnyKind, names: ShelfNames): boolean {
  const dispatch = useAppDispatch();
  const unread = useAppSelector((state) => unreadPaths(state, kind, names).join(' '));
  // Dismissing the notice of a failed read tries again.
  const failed = useAppSelector((state) => state.trouble === 'readFailed');
  useEffect(() => {
    const wanted = unread.split(' ').map((path) => splitPath(path)[1]);
    if (unread && !failed) void dispatch(loadShelves(kind, wanted));
  }, [dispatch, kind, unread, failed]);
  return !unread;
}
