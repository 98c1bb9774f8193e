import canonical from 'fast-json-stable-stringify';
import type { AnyKind, Groups, SyncedRecord } from './kind';

type Combine = (a: unknown, b: unknown) => unknown;

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && typeof b === 'object' && canonical(a) === canonical(b));
}

/**
 * Joins two copies of a record, group by group; the higher stamp wins.
 * Returns `held` itself when `incoming` adds nothing, so callers can skip the write.
 */
export function merge<V extends Groups>(
  kind: Pick<AnyKind, 'combine'>,
  held: SyncedRecord<V> | undefined,
  incoming: SyncedRecord<V>,
): SyncedRecord<V> {
  if (!held) return incoming;
  const values: Groups = { ...held.values };
  const stamps = { ...held.stamps };
  let changed = false;
  for (const [group, theirStamp] of Object.entries(incoming.stamps)) {
    const ourStamp = held.stamps[group] ?? '';
    const ours: unknown = held.values[group];
    const theirs: unknown = incoming.values[group];
    const combine = kind.combine?.[group] as Combine | undefined;
    let value = theirStamp > ourStamp ? theirs : ours;
    if (combine && ourStamp) value = combine(ours, theirs);
    // Two defaults share the lowest stamp, and every device must pick the same one.
    else if (theirStamp === ourStamp && ours !== theirs && canonical(theirs) > canonical(ours))
      value = theirs;
    if (theirStamp <= ourStamp && sameValue(value, ours)) continue;
    values[group] = value;
    if (theirStamp > ourStamp) stamps[group] = theirStamp;
    changed = true;
  }
  return changed ? { id: held.id, values: values as V, stamps } : held;
}
