import {
  type Entry,
  type Groups,
  type RecordKind,
  remembered,
  type SyncedRecord,
  toEntry,
  type WithTombstone,
} from '@home-safety/domain';
import type { KindShelves } from './recordsSlice';
import type { HasRecords } from './recordsThunk';
import { EMPTY_SHELF, type Shelf } from './shelf';

type AnyEntry = Entry<WithTombstone<Groups>>;

const NO_SHELVES: KindShelves = new Map();
const isKept = (entry: AnyEntry): boolean => !entry.removed;
// An entry keeps its identity until its record changes, so untouched rows are not drawn again.
const entryOf = remembered((record: SyncedRecord): AnyEntry => toEntry(record));
const allOnShelf = remembered((shelf: Shelf) => [...shelf.values()].map(entryOf));
const keptOnShelf = remembered((shelf: Shelf) => allOnShelf(shelf).filter(isKept));
const allOfKind = remembered((shelves: KindShelves) =>
  [...shelves.values()].flatMap((shelf) => allOnShelf(shelf ?? EMPTY_SHELF)),
);
const keptOfKind = remembered((shelves: KindShelves) => allOfKind(shelves).filter(isKept));

function shelvesOf(state: HasRecords, kind: { name: string }): KindShelves {
  return state.records.shelves[kind.name] ?? NO_SHELVES;
}

/** The entries on the shelves that have been read, in no set order. */
export function selectRecords<V extends Groups>(state: HasRecords, kind: RecordKind<V>): readonly Entry<V>[] {
  return keptOfKind(shelvesOf(state, kind)) as Entry<V>[];
}

export function selectShelf<V extends Groups>(
  state: HasRecords,
  kind: RecordKind<V>,
  name: string,
): readonly Entry<V>[] {
  return keptOnShelf(shelvesOf(state, kind).get(name) ?? EMPTY_SHELF) as Entry<V>[];
}

export function selectRecord<V extends Groups>(
  state: HasRecords,
  kind: RecordKind<V>,
  id: string,
): Entry<V> | undefined {
  const record = shelvesOf(state, kind).get(kind.shelfOf(id))?.get(id);
  return record && !record.values.removed ? (entryOf(record) as Entry<V>) : undefined;
}
