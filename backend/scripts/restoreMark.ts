import type mongoose from 'mongoose';
import { database } from '../models/database';

const MARK = { _id: 'restore' };
const locks = (): mongoose.mongo.Collection<typeof MARK> => database().collection('locks');

/** The mark stays if `work` is cut short. */
export async function whileMarked(work: () => Promise<void>): Promise<void> {
  await locks().replaceOne(MARK, {}, { upsert: true });
  await work();
  await locks().deleteOne(MARK);
}

/** Half a restore lacks records, and would let deleted accounts and removed helpers back in. */
export async function refuseUnfinishedRestore(): Promise<void> {
  if (await locks().findOne(MARK))
    throw new Error(
      'A restore of this database has not finished. Wait for it, or run it again with --replace.',
    );
}
