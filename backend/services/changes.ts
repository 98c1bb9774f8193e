import type { PullReply, SyncedRecord } from '@home-safety/domain';
import { batchedReader, collectionOf } from '../models/database';
import { RevisionCounter } from '../models/RevisionCounter';
import { StoredRecord } from '../models/StoredRecord';
import { currentEpoch, formatCursor, parseCursor } from './cursors';

export const PAGE_RECORDS = 500;
export const PAGE_BYTES = 1_000_000;

const readCounter = batchedReader(RevisionCounter, ['revision']);

/** The next page of an owner's records in revision order, of one kind or of all. */
export async function pullChanges(
  owner: string,
  since: string | undefined,
  kind?: string,
): Promise<PullReply> {
  const given = since ? parseCursor(since) : undefined;
  const [epoch, counter] = await Promise.all([currentEpoch(), readCounter(owner)]);
  const latest = counter?.revision ?? 0;
  const restored = given !== undefined && (given.epoch !== epoch || given.revision > latest);
  const after = given && !restored ? given.revision : 0;
  const { records, revision, more } =
    after < latest ? await readPage(owner, kind, after) : { records: [], revision: after, more: false };
  return { records, cursor: formatCursor({ epoch, revision }), more, restored };
}

/** Stops at the last record that it saw, not at the counter: a failover may come between the two reads. */
async function readPage(
  owner: string,
  kind: string | undefined,
  after: number,
): Promise<Pick<PullReply, 'records' | 'more'> & { revision: number }> {
  const docs = collectionOf(StoredRecord).find(
    { owner, revision: { $gt: after }, ...(kind && { kind }) },
    { sort: { revision: 1 }, limit: PAGE_RECORDS + 1, batchSize: 128, projection: { _id: 0, owner: 0 } },
  );
  // Left to itself, the planner may reuse a plan that reads all of an owner's records to find one kind.
  docs.hint({ owner: 1, ...(kind && { kind: 1 }), revision: 1 });
  const records: PullReply['records'] = [];
  let revision = after;
  let bytes = 0;
  for await (const doc of docs) {
    bytes += Buffer.byteLength(doc.json);
    const full = records.length === PAGE_RECORDS || (records.length > 0 && bytes > PAGE_BYTES);
    if (full) return { records, revision, more: true };
    records.push({ kind: doc.kind, ...(JSON.parse(doc.json) as SyncedRecord) });
    revision = doc.revision;
  }
  return { records, revision, more: false };
}
