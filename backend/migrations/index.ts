import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { MongoDBStorage, Umzug } from 'umzug';
import { database, isDuplicateKey } from '../models/database';
import { DATABASE_INFO_ID, DatabaseInfo } from '../models/DatabaseInfo';
import { photoFiles } from '../models/Photo';
import { firstFormat } from './001-first-format';

/** Each raises the stored format by one, and must be safe to run twice. */
const MIGRATIONS = [firstFormat];

export const STORED_FORMAT = MIGRATIONS.length;

const LEASE_MS = 15_000;

/** Brings the stored format and the indexes up to date. Processes that start together take turns. */
export function migrate(whileLocked?: () => Promise<void>): Promise<void> {
  return withStartupLock(async () => {
    const info = await DatabaseInfo.findById(DATABASE_INFO_ID).lean();
    if (info && info.format > STORED_FORMAT)
      throw new Error(
        `This database has format ${info.format}, and this release reads up to ${STORED_FORMAT}. Run a newer release.`,
      );
    const storage = new MongoDBStorage({ collection: database().collection('migrations') });
    await new Umzug({ migrations: MIGRATIONS, storage, logger: undefined }).up();
    await Promise.all(
      Object.values(mongoose.models).map(async (model) => {
        await model.createCollection();
        await model.createIndexes();
      }),
    );
    await photoFiles.createIndexes();
    await whileLocked?.();
  });
}

/** A lease that its holder renews, so that a killed process frees it by itself. */
async function withStartupLock(work: () => Promise<void>): Promise<void> {
  const locks = database().collection<{ _id: string; holder: string; until: number }>('locks');
  const holder = randomUUID();
  const take = (): Promise<boolean> =>
    locks
      .updateOne(
        { _id: 'startup', $or: [{ holder }, { until: { $lt: Date.now() } }] },
        { $set: { holder, until: Date.now() + LEASE_MS } },
        { upsert: true },
      )
      .then(
        () => true,
        (error: unknown) => (isDuplicateKey(error) ? false : Promise.reject(error as Error)),
      );
  while (!(await take())) await sleep(200);
  const finished = new AbortController();
  const renew = async (): Promise<never> => {
    for (;;) {
      await sleep(LEASE_MS / 3, undefined, { signal: finished.signal });
      if (!(await take())) throw new Error('Another process took over the migration. Start this one again.');
    }
  };
  try {
    await Promise.race([work(), renew()]);
  } finally {
    finished.abort();
    await locks.deleteOne({ _id: 'startup', holder });
  }
}
