import { Account, type AccountDoc } from '../models/Account';
import { batchedReader } from '../models/database';

/** One batched, uncached read of everything that an access check needs. */
export const readAccount = batchedReader(Account, [
  'email',
  'displayName',
  'planEndsAt',
  'deletionRequestedAt',
  'sessions',
]);

export function hasOwnPlan(
  account: Pick<AccountDoc, 'planEndsAt' | 'deletionRequestedAt'> | undefined,
  now: number,
): boolean {
  return account?.deletionRequestedAt === null && (account.planEndsAt ?? 0) > now;
}
