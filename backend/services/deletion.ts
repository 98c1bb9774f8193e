import { DAY_MS, ERASURE_DELAY_DAYS } from '@home-safety/domain';
import type { Context } from '../context';
import { Account } from '../models/Account';
import { inTransaction } from '../models/database';
import { PlanCode } from '../models/PlanCode';
import { forEachFeature } from './featureHooks';
import { erasePhotos } from './photos';
import { eraseRecords } from './records';
import { recordRevocation } from './revocations';

/** Locks the account. Returns when deletion was first requested. */
export async function requestDeletion(userId: string, context: Context, now: number): Promise<number> {
  await forEachFeature((hooks) => hooks.beforeLock?.(userId, context));
  return lockAccount(userId, now);
}

export function lockAccount(userId: string, now: number): Promise<number> {
  return inTransaction(async (session) => {
    const account = await Account.findById(userId, null, { session }).orFail().lean();
    if (account.deletionRequestedAt !== null) return account.deletionRequestedAt;
    await Account.updateOne(
      { _id: userId },
      { $set: { deletionRequestedAt: now, sessions: [] }, $unset: { reset: 1 } },
      { session },
    );
    await recordRevocation(['account', userId], now, session);
    await forEachFeature((hooks) => hooks.onLock?.({ userId, now, session }));
    return now;
  });
}

/** False when no deletion is waiting, or erasure has begun. */
export function cancelDeletion(userId: string, now: number): Promise<boolean> {
  return inTransaction(async (session) => {
    const { matchedCount } = await Account.updateOne(
      { _id: userId, deletionRequestedAt: { $ne: null }, erasing: { $ne: true } },
      { deletionRequestedAt: null },
      { session },
    );
    if (matchedCount === 0) return false;
    await recordRevocation(['account', userId], null, session);
    await forEachFeature((hooks) => hooks.onUnlock?.({ userId, now, session }));
    return true;
  });
}

/** The account goes last, so a run that is cut short is finished by the next. Returns how many were erased. */
export async function eraseDueAccounts(now: number): Promise<number> {
  const due = { deletionRequestedAt: { $gte: 0, $lte: now - ERASURE_DELAY_DAYS * DAY_MS } };
  let erased = 0;
  for (const userId of await Account.distinct('_id', due)) {
    if (!(await Account.findOneAndUpdate({ _id: userId, ...due }, { erasing: true }))) continue;
    await forEachFeature((hooks) => hooks.onErase?.(userId));
    await eraseRecords(userId);
    await erasePhotos(userId);
    await PlanCode.deleteMany({ usedBy: userId });
    await Account.deleteOne({ _id: userId });
    erased += 1;
  }
  return erased;
}
