import { randomBytes } from 'node:crypto';
import { batchedReader } from '../models/database';
import { DATABASE_INFO_ID, DatabaseInfo } from '../models/DatabaseInfo';
import { fieldRefusal } from './refusal';

/** How far a phone has read. */
export interface Cursor {
  epoch: string;
  revision: number;
}

export const newEpoch = (): string => randomBytes(6).toString('hex');

const readInfo = batchedReader(DatabaseInfo, ['epoch']);

export async function currentEpoch(): Promise<string> {
  const info = await readInfo(DATABASE_INFO_ID);
  if (!info) throw new Error('This database is empty. Check its name, or start the server on it once.');
  return info.epoch;
}

export const formatCursor = ({ epoch, revision }: Cursor): string => `${epoch}.${revision}`;

export function parseCursor(text: string): Cursor {
  const [, epoch, revision] = /^(\w+)\.(\d{1,15})$/.exec(text) ?? [];
  if (!epoch) throw fieldRefusal(400, 'invalid_input', 'since', 'Use the cursor of an earlier reply.');
  return { epoch, revision: Number(revision) };
}
