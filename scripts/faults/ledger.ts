import { isDeepStrictEqual } from 'node:util';
import type { AnyKind, SyncedRecord } from '@home-safety/domain';
import type { Copy } from './simulatedPhone';

/** What every copy must hold in the end, worked out apart from the code under test. */
export class Ledger {
  private readonly expected: Copy = new Map();

  get size(): number {
    return this.expected.size;
  }

  /** Notes a record as it stood when a phone said that it was saved. */
  note(kind: AnyKind, saved: SyncedRecord): void {
    const key = `${kind.name}/${saved.id}`;
    const held = this.expected.get(key) ?? structuredClone(saved);
    for (const [group, stamp] of Object.entries(saved.stamps)) {
      const combine = kind.combine?.[group] as ((a: unknown, b: unknown) => unknown) | undefined;
      const isLater = stamp > (held.stamps[group] ?? '');
      if (combine) held.values[group] = combine(held.values[group], saved.values[group]);
      else if (isLater) held.values[group] = saved.values[group];
      if (isLater) held.stamps[group] = stamp;
    }
    this.expected.set(key, held);
  }

  /** The records that `copy` lacks, has wrong, or has without any phone having saved them. */
  differencesFrom(copy: Copy): string[] {
    const keys = new Set([...this.expected.keys(), ...copy.keys()]);
    return [...keys].filter((key) => !isDeepStrictEqual(this.expected.get(key), copy.get(key)));
  }
}
