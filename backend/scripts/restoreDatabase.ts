import { migrate, STORED_FORMAT } from '../migrations';
import { Account } from '../models/Account';
import { collectionOf, database } from '../models/database';
import { Revocation, type RevocationDoc } from '../models/Revocation';
import { finishRestore } from '../services/restore';
import { lastingCollections } from './backupDatabase';
import { checkBackup, readBackup } from './backupFile';
import { whileMarked } from './restoreMark';

interface RestoreOptions {
  replace?: boolean;
  /** A newer backup, of which only the revocations are read. */
  revocations?: string;
  now: number;
}

const REVOCATIONS = Revocation.collection.name;

/** Puts the database back as it was, except that access which has been taken away stays away. */
export async function restoreFrom(
  file: string,
  { replace, revocations, now }: RestoreOptions,
): Promise<{ takenAt: number; databaseWasLost: boolean }> {
  const { takenAt, format, revocationsOnly } = await checkBackup(file);
  if (revocations) await checkBackup(revocations);
  if (revocationsOnly)
    throw new Error(`${file} holds only revocations. Name a full backup first, then --revocations.`);
  if (format > STORED_FORMAT)
    throw new Error(`${file} comes from a newer release. Restore it with that one.`);
  const databaseWasLost = !(await Account.exists({}));
  if (!databaseWasLost && !replace)
    throw new Error('This database holds accounts. Back it up and stop the server, then add --replace.');

  await whileMarked(async () => {
    for (const source of revocations ? [revocations, file] : [file]) await addRevocations(source);
    for (const name of await lastingCollections())
      if (name !== REVOCATIONS) await database().dropCollection(name);
    for await (const { collection, docs } of readBackup(file))
      if (collection !== REVOCATIONS) await database().collection(collection).insertMany(docs);
    await migrate();
    await finishRestore(now);
  });
  return { takenAt, databaseWasLost };
}

/** The newer of two rows stays. One that is there already may have come from an older backup. */
async function addRevocations(file: string): Promise<void> {
  for await (const { docs } of readBackup(file, REVOCATIONS)) {
    await collectionOf(Revocation).bulkWrite(
      (docs as RevocationDoc[]).flatMap(({ _id, ...row }) => {
        const add = { updateOne: { filter: { _id }, update: { $setOnInsert: row }, upsert: true } };
        if (!row.changedAt) return [add];
        const older = { _id, changedAt: { $not: { $gte: row.changedAt } } };
        return [add, { updateOne: { filter: older, update: { $set: row } } }];
      }),
    );
  }
}
