import type { SyncedRecord } from '@home-safety/domain';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  EMPTY_SHELF,
  groupByShelf,
  mergeOnto,
  type OutboxEntry,
  outboxKeyOf,
  type Shelf,
  type ShelfPath,
  splitPath,
} from './shelf';

/** A null shelf is on disk and not yet read. */
export type KindShelves = ReadonlyMap<string, Shelf | null>;

export interface RecordsState {
  shelves: Readonly<Record<string, KindShelves>>;
  outbox: ReadonlyMap<string, OutboxEntry>;
}

export const shelvesFound = createAction<ReadonlyMap<ShelfPath, Shelf | null>>('records/shelvesFound');
export const recordsSaved = createAction<readonly OutboxEntry[]>('records/saved');
export const recordsAcknowledged = createAction<readonly OutboxEntry[]>('records/acknowledged');

const EMPTY: RecordsState = { shelves: {}, outbox: new Map() };

export function shelfAt(state: RecordsState, path: ShelfPath): Shelf | null | undefined {
  const [kind, name] = splitPath(path);
  return state.shelves[kind]?.get(name);
}

// Written without immer, whose proxies and freezing would walk thousands of records on each tap.
export function recordsReducer(state: RecordsState = EMPTY, action: UnknownAction): RecordsState {
  if (shelvesFound.match(action)) return withRecords(state, action.payload);
  if (recordsSaved.match(action)) {
    const outbox = new Map(state.outbox);
    for (const entry of action.payload) outbox.set(outboxKeyOf(entry), entry);
    return { ...withRecords(state, groupByShelf(action.payload)), outbox };
  }
  if (recordsAcknowledged.match(action)) {
    const outbox = new Map(state.outbox);
    for (const entry of action.payload) outbox.delete(outboxKeyOf(entry));
    return { ...state, outbox };
  }
  return state;
}

function withRecords(
  state: RecordsState,
  found: ReadonlyMap<ShelfPath, Shelf | SyncedRecord[] | null>,
): RecordsState {
  const changed: Record<string, Map<string, Shelf | null>> = {};
  for (const [path, records] of found) {
    const held = shelfAt(state, path);
    const shelf = combined(path, held, records);
    if (shelf === held) continue;
    const [kind, name] = splitPath(path);
    (changed[kind] ??= new Map(state.shelves[kind])).set(name, shelf);
  }
  return Object.keys(changed).length ? { ...state, shelves: { ...state.shelves, ...changed } } : state;
}

function combined(
  path: ShelfPath,
  held: Shelf | null | undefined,
  records: Shelf | SyncedRecord[] | null,
): Shelf | null {
  if (!records) return held ?? null;
  if (!held && !Array.isArray(records)) return records;
  return mergeOnto(path, held ?? EMPTY_SHELF, records.values());
}
