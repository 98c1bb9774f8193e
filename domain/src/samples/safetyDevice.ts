import { type AnyKind, applyEdit, merge, type RecordEdit, type SyncedRecord, toEntry } from '../records';
import { answerKind, checkKind, fixKind, fixOrderKind, roomKind, type SafetyRecords } from '../safety';

interface Held {
  record: SyncedRecord;
  entry: unknown;
}

/** One device's safety records in memory, for running the rules outside the app. */
export class SafetyDevice {
  private readonly kinds = new Map<AnyKind, Map<string, Held>>();

  constructor(private readonly deviceId: string) {}

  save(edits: readonly RecordEdit[], now: number): void {
    for (const edit of edits) {
      const held = this.held(edit.kind).get(edit.id)?.record;
      this.keep(edit.kind, applyEdit(held, edit, { now, deviceId: this.deviceId }));
    }
  }

  pull(other: SafetyDevice): void {
    for (const [kind, held] of other.kinds)
      for (const { record } of held.values())
        this.keep(kind, merge(kind, this.held(kind).get(record.id)?.record, record));
  }

  get records(): SafetyRecords {
    const entries = <E>(kind: AnyKind): E[] => [...this.held(kind).values()].map(({ entry }) => entry as E);
    return {
      rooms: entries(roomKind),
      checks: entries(checkKind),
      answers: entries(answerKind),
      fixes: entries(fixKind),
      order: entries<{ fixIds: string[] }>(fixOrderKind)[0]?.fixIds ?? [],
    };
  }

  private held(kind: AnyKind): Map<string, Held> {
    const held = this.kinds.get(kind) ?? new Map<string, Held>();
    this.kinds.set(kind, held);
    return held;
  }

  private keep(kind: AnyKind, record: SyncedRecord): void {
    this.held(kind).set(record.id, { record, entry: toEntry(record) });
  }
}
