import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@home-safety/domain';
import jwt from 'jsonwebtoken';
import type { Context } from '../context';
import { Account, type AccountDoc } from '../models/Account';
import { inTransaction } from '../models/database';
import { hasOwnPlan, readAccount } from './accountReader';
import { Refusal } from './refusal';
import { recordRevocation, revokedAt } from './revocations';

const SESSION_MS = 90 * DAY_MS;

/** One more sign-in ends the session that was used least recently. */
export const MAX_SESSIONS = 20;

/** A signed-in caller. */
export interface Viewer {
  id: string;
  sessionId: string;
  email: string;
  displayName: string;
  planEndsAt: number | null;
  ownPlanActive: boolean;
}

const sessionEnded = (): Refusal => new Refusal(401, 'session_ended', 'Please sign in again.');

export function deletedRefusal(status: 401 | 403, requestedAt: number): Refusal {
  return new Refusal(status, 'deleted', 'This account is locked because its deletion was requested.', {
    requestedAt,
  });
}

/** Fails if the password changed or the account was locked since `account` was read. */
export async function startSession(
  account: Pick<AccountDoc, '_id' | 'passwordHash'>,
  context: Context,
  now: number,
): Promise<string> {
  const session = { id: randomBytes(12).toString('base64url'), expiresAt: now + SESSION_MS };
  const { matchedCount } = await Account.updateOne(
    { _id: account._id, passwordHash: account.passwordHash, deletionRequestedAt: null },
    { $push: { sessions: { $each: [session], $sort: { expiresAt: 1 }, $slice: -MAX_SESSIONS } } },
  );
  if (matchedCount === 0) throw sessionEnded();
  return jwt.sign({ sub: account._id, sid: session.id }, context.keys.sessions, { noTimestamp: true });
}

export async function viewerOfToken(token: string, context: Context, now: number): Promise<Viewer> {
  let claims: { sub: string; sid: string };
  try {
    claims = jwt.verify(token, context.keys.sessions, { algorithms: ['HS256'] }) as typeof claims;
  } catch {
    throw sessionEnded();
  }
  return viewerOfSession(claims.sub, claims.sid, now);
}

export async function viewerOfSession(userId: string, sessionId: string, now: number): Promise<Viewer> {
  const account = await readAccount(userId);
  // A missing account is not proof of deletion: a restore may have lost it, and `deleted` wipes the phone.
  const deletedAt = account ? account.deletionRequestedAt : await revokedAt(['account', userId]);
  if (typeof deletedAt === 'number') throw deletedRefusal(401, deletedAt);
  const session = account?.sessions.find(({ id }) => id === sessionId);
  if (!account || !session || session.expiresAt <= now) throw sessionEnded();
  // Sliding once a day keeps writes off the usual request.
  if (session.expiresAt < now + SESSION_MS - DAY_MS)
    await Account.updateOne(
      { _id: userId, 'sessions.id': sessionId },
      { $set: { 'sessions.$.expiresAt': now + SESSION_MS } },
    );
  const { email, displayName, planEndsAt } = account;
  return { id: userId, sessionId, email, displayName, planEndsAt, ownPlanActive: hasOwnPlan(account, now) };
}

export async function endSession(viewer: Viewer, now: number): Promise<void> {
  await inTransaction(async (session) => {
    await Account.updateOne(
      { _id: viewer.id },
      { $pull: { sessions: { id: viewer.sessionId } } },
      { session },
    );
    await recordRevocation(['session', viewer.sessionId], now, session);
  });
}
