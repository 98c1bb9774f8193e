import type { SyncedRecord } from '@home-safety/domain';
import { z } from 'zod';
import { kindNamed, type OutboxEntry, type Shelf } from './shelf';

// Only the outline is checked: every record passed its kind's schema before it was stored, and launch
// cannot afford to parse them all again.
function decodeRecord(json: unknown): SyncedRecord {
  const { id, values, stamps } = json as Partial<SyncedRecord>;
  if (typeof id !== 'string' || !values || !stamps) throw new Error('Not a record.');
  return json as SyncedRecord;
}

export function decodeShelf(json: unknown): Shelf {
  return new Map((json as unknown[]).map(decodeRecord).map((record) => [record.id, record]));
}

export function encodeShelf(shelf: Shelf): string {
  return JSON.stringify([...shelf.values()]);
}

export function decodeOutboxEntry(json: unknown): OutboxEntry {
  const entry = json as OutboxEntry;
  return { ...entry, kind: kindNamed(entry.kind).name, record: decodeRecord(entry.record) };
}

export const progressSchema = z.object({
  /** How far this phone has pulled. */
  cursor: z.string().nullable(),
  /** The kinds known at that time: records of any other kind were passed over. */
  kinds: z.string(),
  /** Shelves still to be sent again to a server that lost data. */
  resend: z.array(z.string()),
});
export type Progress = z.infer<typeof progressSchema>;
