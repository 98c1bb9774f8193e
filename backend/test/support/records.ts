import { applyEdit, checkKind, editOf } from '@home-safety/domain';
import type { Client } from './client';

/** The `n`th bathroom check of a day, as a phone wrote it at `now`. */
export function checkRecord(n: number, values = {}, now = 1000) {
  const set = { roomId: 'bathroom', startedAt: 1, completedAt: null, photoKey: null, ...values };
  const edit = editOf(checkKind, `2027-01-06.bathroom.${n}`, { set });
  return applyEdit(undefined, edit, { now, deviceId: 'phone' });
}

/** Follows the pages to their end. */
export async function pullAll(client: Client, path = '/changes', since?: string) {
  const records = [];
  for (let cursor = since; ;) {
    const { status, body } = await client.get(cursor ? `${path}?since=${cursor}` : path);
    if (status !== 200) throw new Error(`${path} answered ${status}`);
    records.push(...body.records);
    cursor = body.cursor;
    if (!body.more) return { records, cursor };
  }
}
