import { type AnyKind, merge, recordKinds, type SyncedRecord } from '@home-safety/domain';

/** The records kept in one stored value, by id. */
export type Shelf = ReadonlyMap<string, SyncedRecord>;

/** `<kind>/<shelf>` */
export type ShelfPath = string;

export interface KindedRecord {
  kind: string;
  record: SyncedRecord;
}

export interface OutboxEntry extends KindedRecord {
  /** Why the server would not take it. It waits until it is edited or tried again. */
  refusal?: string;
}

export const kindsByName: ReadonlyMap<string, AnyKind> = new Map(
  recordKinds.map((kind) => [kind.name, kind]),
);

export function kindNamed(name: string): AnyKind {
  const kind = kindsByName.get(name);
  if (!kind) throw new Error(`No record kind is named ${name}.`);
  return kind;
}

export function pathOf({ kind, record }: KindedRecord): ShelfPath {
  return `${kind}/${kindNamed(kind).shelfOf(record.id)}`;
}

export function splitPath(path: ShelfPath): [kind: string, shelf: string] {
  const slash = path.indexOf('/');
  return [path.slice(0, slash), path.slice(slash + 1)];
}

export function outboxKeyOf({ kind, record }: KindedRecord): string {
  return `${kind}/${record.id}`;
}

export function groupByShelf(items: Iterable<KindedRecord>): Map<ShelfPath, SyncedRecord[]> {
  const groups = new Map<ShelfPath, SyncedRecord[]>();
  for (const item of items) {
    const path = pathOf(item);
    const group = groups.get(path);
    if (group) group.push(item.record);
    else groups.set(path, [item.record]);
  }
  return groups;
}

/** Returns `shelf` itself when the records add nothing to it. */
export function mergeOnto(path: ShelfPath, shelf: Shelf, records: Iterable<SyncedRecord>): Shelf {
  const kind = kindNamed(splitPath(path)[0]);
  let copy: Map<string, SyncedRecord> | undefined;
  for (const record of records) {
    const held = (copy ?? shelf).get(record.id);
    const merged = merge(kind, held, record);
    if (merged !== held) (copy ??= new Map(shelf)).set(record.id, merged);
  }
  return copy ?? shelf;
}

export const EMPTY_SHELF: Shelf = new Map();
