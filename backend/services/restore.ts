import { Account, type AccountDoc } from '../models/Account';
import { DATABASE_INFO_ID, DatabaseInfo } from '../models/DatabaseInfo';
import { newEpoch } from './cursors';
import { cancelDeletion, eraseDueAccounts, lockAccount } from './deletion';
import { forEachFeature } from './featureHooks';
import { dropRemovedPhotos } from './photos';
import { revokedAt } from './revocations';

/**
 * Run once a backup is loaded, with the newest revocations laid over it. Makes phones send all they hold,
 * and takes away again the access that ended after the backup. Safe to repeat.
 */
export async function finishRestore(now: number): Promise<void> {
  await DatabaseInfo.updateOne({ _id: DATABASE_INFO_ID }, { epoch: newEpoch() });
  for await (const account of Account.find().lean().cursor()) await reapplyRevocations(account, now);
  await forEachFeature((hooks) => hooks.afterRestore?.(now));
  await dropRemovedPhotos();
  await eraseDueAccounts(now);
}

async function reapplyRevocations(account: AccountDoc, now: number): Promise<void> {
  const { _id, sessions, reset, passwordHash } = account;
  // The new password is lost, and the old one may have been changed because someone else knew it.
  if (passwordHash && (await revokedAt(['password', passwordHash])))
    await Account.updateOne({ _id }, { passwordHash: '' });
  for (const { id } of sessions)
    if (await revokedAt(['session', id])) await Account.updateOne({ _id }, { $pull: { sessions: { id } } });
  if (reset && (await revokedAt(['reset', reset.digest])))
    await Account.updateOne({ _id }, { $unset: { reset: 1 } });
  const deletedAt = await revokedAt(['account', _id]);
  if (deletedAt === null) await cancelDeletion(_id, now);
  else if (deletedAt !== undefined) await lockAccount(_id, deletedAt);
}
