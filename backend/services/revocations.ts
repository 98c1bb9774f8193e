import type { Transaction } from '../models/database';
import { Revocation } from '../models/Revocation';
import { digestOf } from './digest';

/** What was revoked, such as `['account', id]`. Only its digest is stored. */
type Subject = readonly string[];

/** `at: null` lifts an earlier revocation. */
export async function recordRevocation(
  subject: Subject,
  at: number | null,
  session?: Transaction,
): Promise<void> {
  await Revocation.updateOne(
    { _id: digestOf(...subject) },
    { $set: { at }, $currentDate: { changedAt: true } },
    { upsert: true, session },
  );
}

/** Null when it was lifted, undefined when there never was one. */
export async function revokedAt(subject: Subject): Promise<number | null | undefined> {
  return (await Revocation.findById(digestOf(...subject)).lean())?.at;
}
