import type { RecordEdit } from '@home-safety/domain';
import { sampleRecords } from '@home-safety/domain/src/samples';

/** Edits to records of every kind. Each gives one group the value that it has in another sample record. */
export function randomEdits(seed: number): (random: () => number) => RecordEdit {
  const pools = [...sampleRecords({ now: Date.now(), days: 120, seed })]
    .map(([kind, records]) => ({ kind, records: records.filter(({ id }) => !kind.serverOnly?.(id)) }))
    .filter(({ records }) => records.length > 0);
  return function nextEdit(random): RecordEdit {
    const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)] as T;
    const { kind, records } = pick(pools);
    const record = pick(records);
    const group = pick(Object.keys(record.values));
    const set = { [group]: pick(records).values[group] };
    const edit = { kind, id: record.id, fallback: record.values };
    if (random() < 0.1) return { ...edit, set: { removed: random() < 0.5 } };
    // Some groups have to agree with the record's id.
    const isValid = kind.schema.safeParse({ ...record, values: { ...record.values, ...set } }).success;
    return isValid ? { ...edit, set } : nextEdit(random);
  };
}
