import mongoose from 'mongoose';
import { database } from '../../models/database';

/** Counters and locks, which change by themselves and hold nobody's data. */
export const PASSING = ['rateWindows', 'locks', 'jobs'];

export async function collectionNames(): Promise<string[]> {
  return (await database().listCollections().toArray()).map(({ name }) => name).sort();
}

/** Every lasting document, by collection. */
export async function contents(): Promise<Record<string, object[]>> {
  const names = (await collectionNames()).filter((name) => !PASSING.includes(name));
  return Object.fromEntries(
    await Promise.all(names.map(async (name) => [name, await database().collection(name).find().toArray()])),
  );
}

export async function replaceContents(saved: Record<string, object[]>): Promise<void> {
  for (const [name, docs] of Object.entries(saved)) {
    await database().collection(name).deleteMany({});
    if (docs.length > 0) await database().collection(name).insertMany(docs);
  }
}

/** The collections whose stored bytes hold `trace` anywhere. */
export async function collectionsHolding(trace: string): Promise<string[]> {
  const holding = [];
  for (const name of await collectionNames()) {
    const docs = await database().collection(name).find().toArray();
    if (docs.some((doc) => Buffer.from(mongoose.mongo.BSON.serialize(doc)).includes(trace)))
      holding.push(name);
  }
  return holding;
}
