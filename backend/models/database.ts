import DataLoader from 'dataloader';
import mongoose, { type ClientSession, type Model } from 'mongoose';

export type Transaction = ClientSession;

// Collections and indexes are made at start-up, under the migration lock.
mongoose.set({ autoIndex: false, autoCreate: false, strictQuery: 'throw' });

/** A process has one connection, which every model uses. */
export async function connectDatabase(uri: string): Promise<void> {
  await mongoose.connect(uri, {
    // Nothing is acknowledged or shown that a failover could take back.
    writeConcern: { w: 'majority', wtimeoutMS: 10_000 },
    readConcern: { level: 'majority' },
    serverSelectionTimeoutMS: 12_000,
  });
}

export async function disconnectDatabase(): Promise<void> {
  await mongoose.disconnect();
}

export function database(): mongoose.mongo.Db {
  const { db } = mongoose.connection;
  if (!db) throw new Error('The database is not connected.');
  return db;
}

/** A model's collection in the driver, for hot paths: no casting, so pass only parsed values. */
export function collectionOf<Doc extends { _id: string }>(model: Model<Doc>): mongoose.mongo.Collection<Doc> {
  return database().collection<Doc>(model.collection.name);
}

/** The index range of the ids that start with `prefix`. No id holds a character after `~`. */
export function idsStarting(prefix: string): { $gte: string; $lt: string } {
  return { $gte: prefix, $lt: `${prefix}~` };
}

/** `work` runs again after a write conflict or a failover, so it must have no other effects. */
export function inTransaction<T>(work: (session: Transaction) => Promise<T>): Promise<T> {
  return mongoose.connection
    .getClient()
    .withSession((session) => session.withTransaction(work, { readConcern: { level: 'snapshot' } }));
}

export function isDuplicateKey(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 11000;
}

/**
 * Reads by `_id`. Requests that ask in the same turn of the event loop share one query.
 * Nothing is cached, so a change shows on the very next read. Callers must not alter the result.
 */
export function batchedReader<Doc extends { _id: string }, Field extends keyof Doc & string>(
  model: Model<Doc>,
  fields: readonly Field[],
): (id: string) => Promise<Pick<Doc, Field | '_id'> | undefined> {
  const projection = Object.fromEntries(fields.map((field) => [field, 1]));
  const loader = new DataLoader(
    async (ids: readonly string[]) => {
      const docs = await database()
        .collection<{ _id: string }>(model.collection.name)
        .find({ _id: { $in: ids } }, { projection })
        .toArray();
      const byId = new Map(docs.map((doc) => [doc._id, doc as Doc]));
      return ids.map((id) => byId.get(id));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );
  return (id) => loader.load(id);
}
