import { existsSync } from 'node:fs';
import mongoose from 'mongoose';
import { database } from '../models/database';
import { DATABASE_INFO_ID, DatabaseInfo } from '../models/DatabaseInfo';
import { RateWindow } from '../models/RateWindow';
import { Revocation } from '../models/Revocation';
import { type BackupRow, writeBackup } from './backupFile';
import { refuseUnfinishedRestore } from './restoreMark';

/** These describe the running processes, not the members. */
const NOT_BACKED_UP = ['jobs', 'locks', RateWindow.collection.name];

export async function lastingCollections(): Promise<string[]> {
  const all = await database().listCollections({ type: 'collection' }, { nameOnly: true }).toArray();
  return all
    .map(({ name }) => name)
    .filter((name) => !NOT_BACKED_UP.includes(name) && !name.startsWith('system.'));
}

/** Returns the number of documents written. */
export async function backUp(
  file: string,
  { revocationsOnly = false, now }: { revocationsOnly?: boolean; now: number },
): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
  await refuseUnfinishedRestore();
  const info = await DatabaseInfo.findById(DATABASE_INFO_ID).lean();
  if (!info) throw new Error('This database is empty. Check its name in MONGODB_URI.');
  const collections = revocationsOnly ? [Revocation.collection.name] : await lastingCollections();
  const header = { homeSafetyBackup: 1, takenAt: now, format: info.format, revocationsOnly } as const;
  return writeBackup(file, header, snapshotOf(collections));
}

/** Every collection as of one moment, so that records agree with their counters and photos with their data. */
export async function* snapshotOf(collections: string[]): AsyncGenerator<BackupRow> {
  const session = mongoose.connection.getClient().startSession({ snapshot: true });
  try {
    for (const collection of collections) {
      // Without its own read concern, a read takes the connection's, which overrides the session's snapshot.
      const docs = database()
        .collection(collection)
        .find({}, { session, readConcern: { level: 'snapshot' }, promoteValues: false });
      for await (const doc of docs) yield { collection, doc };
    }
  } finally {
    await session.endSession();
  }
}
