import { type AnyKind, MAX_RECORDS_PER_PUSH, type PushReply, recordKinds } from '@home-safety/domain';
import { problemOf } from '../../api/problem';
import { pushRecords } from '../../api/records';
import { recordsAcknowledged, recordsSaved } from './recordsSlice';
import type { RecordsThunk } from './recordsThunk';
import { groupByShelf, kindNamed, type OutboxEntry, outboxKeyOf, splitPath } from './shelf';

// Small enough to get through a weak signal within the timeout. A larger record goes alone.
const BATCH_CHARACTERS = 100_000;

function* batchesOf<T>(items: readonly T[]): Generator<T[]> {
  let batch: T[] = [];
  let size = 0;
  for (const item of items) {
    const length = JSON.stringify(item).length;
    if (batch.length === MAX_RECORDS_PER_PUSH || (batch.length && size + length > BATCH_CHARACTERS)) {
      yield batch;
      [batch, size] = [[], 0];
    }
    batch.push(item);
    size += length;
  }
  if (batch.length) yield batch;
}

export function pushOutbox(): RecordsThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const waiting = [...getState().records.outbox.values()].filter((entry) => entry.refusal === undefined);
    for (const kind of recordKinds) {
      for (const batch of batchesOf(waiting.filter((entry) => entry.kind === kind.name))) {
        await dispatch(pushBatch(kind, batch));
      }
    }
  };
}

function pushBatch(kind: AnyKind, sent: readonly OutboxEntry[]): RecordsThunk<Promise<void>> {
  return async (dispatch, getState, { api, vault }) => {
    const records = sent.map((entry) => entry.record);
    const results = await pushRecords(api, kind, records).catch((error: unknown) =>
      refusalsFor(records, error),
    );
    await vault.inTurn(async () => {
      const stored: OutboxEntry[] = [];
      const refused: OutboxEntry[] = [];
      sent.forEach((entry, index) => {
        const result = results[index];
        const editedSince = getState().records.outbox.get(outboxKeyOf(entry)) !== entry;
        if (!result || editedSince) return;
        if (result.stored) stored.push(entry);
        else refused.push({ ...entry, refusal: result.message });
      });
      await vault.shelve(groupByShelf(stored));
      await vault.takeFromOutbox(stored);
      dispatch(recordsAcknowledged(stored));
      if (!refused.length) return;
      await vault.putInOutbox(refused);
      dispatch(recordsSaved(refused));
    });
  };
}

// A 403 is about the plan, not these records: they wait, and go once it is back.
function refusalsFor(records: readonly unknown[], error: unknown): PushReply['results'] {
  const { kind, status, message } = problemOf(error);
  if (kind !== 'refused' || status === 403 || !message) throw error;
  return records.map(() => ({ stored: false, message }));
}

/** Gives refused records another turn. */
export function forgetRefusals(): RecordsThunk<Promise<void>> {
  return (dispatch, getState, { vault }) =>
    vault.inTurn(() => {
      const refused = [...getState().records.outbox.values()].filter((entry) => entry.refusal !== undefined);
      dispatch(recordsSaved(refused.map(({ kind, record }) => ({ kind, record }))));
      return Promise.resolve();
    });
}

/** Sends whole shelves to a restored server, keeping count so that a restart goes on where it stopped. */
export function resendShelves(): RecordsThunk<Promise<void>> {
  return async (_, __, { api, vault }) => {
    for (const path of vault.progress.resend) {
      const kind = kindNamed(splitPath(path)[0]);
      const shelves = await vault.inTurn(() => vault.readShelves([path]));
      const records = [...(shelves.get(path)?.values() ?? [])].filter(({ id }) => !kind.serverOnly?.(id));
      for (const batch of batchesOf(records)) await pushRecords(api, kind, batch);
      await vault.inTurn(() =>
        vault.noteProgress({ resend: vault.progress.resend.filter((left) => left !== path) }),
      );
    }
  };
}
