import type { AnyKind, Groups, RecordKind, SyncedRecord, WithTombstone } from './kind';
import { merge, sameValue } from './merge';
import { LOWEST_STAMP, nextStamp, type Stamp, type StampSource } from './stamp';

export interface Changes<V> {
  /** What a person chose. Groups that already hold the value keep their stamp. */
  set?: Partial<WithTombstone<V>>;
  /** Blanks and automatic marks: used only where the record has no value, and beaten by any `set`. */
  fallback?: Partial<WithTombstone<V>>;
}

export interface RecordEdit extends Changes<Groups> {
  kind: AnyKind;
  id: string;
}

export function editOf<V extends Groups>(
  kind: RecordKind<V>,
  id: string,
  changes: NoInfer<Changes<V>>,
): RecordEdit {
  return { kind, id, ...changes };
}

/** Returns `held` itself when the edit changes nothing. Throws if the result breaks the kind's schema. */
export function applyEdit(
  held: SyncedRecord | undefined,
  edit: RecordEdit,
  source: StampSource,
): SyncedRecord {
  const base = held ?? { id: edit.id, values: {}, stamps: {} };
  const blanks = stamped(edit.id, edit.fallback, LOWEST_STAMP, (group) => !(group in base.values));
  const filled = merge(edit.kind, base, blanks);
  const stamp = nextStamp(Object.values(base.stamps), source);
  const chosen = stamped(edit.id, edit.set, stamp, (group, value) => !sameValue(filled.values[group], value));
  const edited = merge(edit.kind, filled, chosen);
  return edited === held ? held : edit.kind.schema.parse(edited);
}

function stamped(
  id: string,
  groups: Groups | undefined,
  stamp: Stamp,
  keep: (group: string, value: unknown) => boolean,
): SyncedRecord {
  const kept = Object.entries(groups ?? {}).filter(
    ([group, value]) => value !== undefined && keep(group, value),
  );
  return {
    id,
    values: Object.fromEntries(kept),
    stamps: Object.fromEntries(kept.map(([group]) => [group, stamp])),
  };
}
