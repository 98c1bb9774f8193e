import { type AnyKind, dayOf, recordKinds } from '@home-safety/domain';
import { storageTroubled } from '../troubleSlice';
import { recordsSaved, shelfAt, shelvesFound } from './recordsSlice';
import type { HasRecords, RecordsThunk } from './recordsThunk';
import { pathOf, type ShelfPath, splitPath } from './shelf';

export type ShelfNames = readonly string[] | 'all';

export function readAtLaunch(now: number): (path: ShelfPath) => boolean {
  const today = dayOf(now);
  const rules = new Map(
    recordKinds.map(({ name, atLaunch }) => [
      name,
      typeof atLaunch === 'boolean' ? atLaunch : atLaunch(today),
    ]),
  );
  return (path) => {
    const [kind, name] = splitPath(path);
    const rule = rules.get(kind) ?? false;
    return typeof rule === 'boolean' ? rule : name >= rule;
  };
}

/** Reads the outbox and the shelves that Home needs. Rejects, having changed nothing, if a read fails. */
export function openRecords(): RecordsThunk<Promise<void>> {
  return (dispatch, _, { vault, stampSource }) =>
    vault.inTurn(async () => {
      const { paths, outbox } = await vault.open();
      const isReadAtLaunch = readAtLaunch(stampSource().now);
      const edited = new Set(outbox.map(pathOf));
      const shelves = await vault.readShelves(
        paths.filter((path) => edited.has(path) || isReadAtLaunch(path)),
      );
      dispatch(shelvesFound(new Map(paths.map((path) => [path, shelves.get(path) ?? null]))));
      dispatch(recordsSaved(outbox));
    });
}

export function unreadPaths(state: HasRecords, kind: AnyKind, names: ShelfNames): ShelfPath[] {
  const shelves = state.records.shelves[kind.name];
  const wanted = names === 'all' ? [...(shelves?.keys() ?? [])] : names;
  return wanted.filter((name) => shelves?.get(name) === null).map((name) => `${kind.name}/${name}`);
}

/** For work that already has its turn. Resolves to whether anything had to be read. */
export function readUnread(paths: readonly ShelfPath[]): RecordsThunk<Promise<boolean>> {
  return async (dispatch, getState, { vault }) => {
    const unread = [...new Set(paths)].filter((path) => shelfAt(getState().records, path) === null);
    if (unread.length) dispatch(shelvesFound(await vault.readShelves(unread)));
    return unread.length > 0;
  };
}

/** Brings shelves into the store. Resolves false, and tells the member, if they could not be read. */
export function loadShelves(kind: AnyKind, names: ShelfNames): RecordsThunk<Promise<boolean>> {
  return async (dispatch, getState, { vault, report }) => {
    const paths = unreadPaths(getState(), kind, names);
    try {
      if (paths.length) await vault.inTurn(() => dispatch(readUnread(paths)));
      return true;
    } catch (error) {
      report(error);
      dispatch(storageTroubled('readFailed'));
      return false;
    }
  };
}
