import {
  type AnyKind,
  applyEdit,
  type Groups,
  merge,
  type PushReply,
  type RecordEdit,
  type RecordKind,
  type SyncedRecord,
} from '@home-safety/domain';
import { collectionOf, idsStarting, inTransaction, type Transaction } from '../models/database';
import { RevisionCounter } from '../models/RevisionCounter';
import { StoredRecord, type StoredRecordDoc } from '../models/StoredRecord';

/** Keeps a record within one stored value on a phone, and well within one page of a pull. */
const MAX_RECORD_BYTES = 1_000_000;

const WRITES_PER_TRANSACTION = 1000;

interface Write {
  kind: AnyKind;
  id: string;
  /** Returns `held` itself to leave it as it is. */
  change: (held: SyncedRecord | undefined) => SyncedRecord;
}

const keyOf = (owner: string, kind: Pick<AnyKind, 'name'>, id: string): string =>
  `${owner}/${kind.name}/${id}`;

/** What a phone sent. Each record is checked by itself, so that a bad one never blocks the others. */
export async function pushRecords(owner: string, kind: AnyKind, sent: unknown[]): Promise<PushReply> {
  const checked = sent.map((record) => checkRecord(kind, record));
  const accepted = checked.filter((record) => typeof record !== 'string');
  await storeRecords(owner, kind, accepted);
  return {
    results: checked.map((message) =>
      typeof message === 'string' ? { stored: false, message } : { stored: true },
    ),
  };
}

/** The record, or why it is refused. */
function checkRecord(kind: AnyKind, sent: unknown): SyncedRecord | string {
  const { data } = kind.schema.safeParse(sent);
  if (!data) return "This change couldn't be read. Please update the app, or make the change again.";
  if (kind.serverOnly?.(data.id)) return "This came from a connected device and can't be changed.";
  if (Buffer.byteLength(JSON.stringify(data)) > MAX_RECORD_BYTES) return 'This is too large to save.';
  return data;
}

/** Merges valid records with what is stored. */
export function storeRecords(owner: string, kind: AnyKind, records: readonly SyncedRecord[]): Promise<void> {
  return write(
    owner,
    records.map((record) => ({ kind, id: record.id, change: (held) => merge(kind, held, record) })),
  );
}

/** Edits by the server itself, stamped as the device `server`. Joins `session` when given one. */
export function storeEdits(
  owner: string,
  edits: readonly RecordEdit[],
  now: number,
  session?: Transaction,
): Promise<void> {
  const source = { now, deviceId: 'server' };
  const writes = edits.map((edit): Write => ({
    kind: edit.kind,
    id: edit.id,
    change: (held) => applyEdit(held, edit, source),
  }));
  return session ? writeWithin(session, owner, writes) : write(owner, writes);
}

async function write(owner: string, writes: Write[]): Promise<void> {
  for (let start = 0; start < writes.length; start += WRITES_PER_TRANSACTION)
    await inTransaction((session) =>
      writeWithin(session, owner, writes.slice(start, start + WRITES_PER_TRANSACTION)),
    );
}

/** Two writers of one owner conflict on the counter, so revisions commit in order and a pull misses none. */
async function writeWithin(session: Transaction, owner: string, writes: Write[]): Promise<void> {
  const keys = writes.map(({ kind, id }) => keyOf(owner, kind, id));
  const stored = await StoredRecord.find({ owner, _id: { $in: keys } }, 'json', { session })
    .hint('_id_')
    .batchSize(keys.length + 1)
    .lean();
  const held = new Map(stored.map((doc) => [doc._id, JSON.parse(doc.json) as SyncedRecord]));
  const changed = new Map<string, { kind: string; record: SyncedRecord }>();
  for (const { kind, id, change } of writes) {
    const key = keyOf(owner, kind, id);
    const before = changed.get(key)?.record ?? held.get(key);
    const record = change(before);
    if (record !== before) changed.set(key, { kind: kind.name, record });
  }
  if (changed.size === 0) return;

  const counter = await RevisionCounter.findByIdAndUpdate(
    owner,
    { $inc: { revision: changed.size } },
    { upsert: true, returnDocument: 'after', session },
  ).lean();
  const first = counter.revision - changed.size + 1;
  const operations = [...changed].map(([_id, { kind, record }], index) => {
    const doc: StoredRecordDoc = { _id, owner, kind, revision: first + index, json: JSON.stringify(record) };
    return held.has(_id)
      ? { replaceOne: { filter: { owner, _id }, replacement: doc } }
      : { insertOne: { document: doc } };
  });
  // The driver's own call: Mongoose would build a model instance for each record.
  await collectionOf(StoredRecord).bulkWrite(operations, { session, ordered: false });
}

/** An owner's records of one kind, tombstones included, whose ids start with `idPrefix`. */
export async function readRecords<V extends Groups>(
  owner: string,
  kind: RecordKind<V>,
  { idPrefix = '', session }: { idPrefix?: string; session?: Transaction } = {},
): Promise<SyncedRecord<V>[]> {
  const _id = idsStarting(keyOf(owner, kind, idPrefix));
  const docs = await StoredRecord.find({ owner, _id }, 'json', { session }).hint('_id_').lean();
  return docs.map((doc) => JSON.parse(doc.json) as SyncedRecord<V>);
}

/** Leaves no tombstone, so phones are not told. Only for an account that is being deleted. */
export async function purgeRecords(
  owner: string,
  kind: AnyKind,
  idEnding: RegExp,
  session?: Transaction,
): Promise<void> {
  const _id = { ...idsStarting(keyOf(owner, kind, '')), $regex: idEnding };
  await collectionOf(StoredRecord).deleteMany({ owner, _id }, { session, hint: '_id_' });
}

export async function eraseRecords(owner: string): Promise<void> {
  await StoredRecord.deleteMany({ owner });
  await inTransaction((session) => RevisionCounter.deleteOne({ _id: owner }, { session }));
}
