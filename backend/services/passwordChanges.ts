import { randomBytes } from 'node:crypto';
import { HOUR_MS, type PasswordChange, type SignInReply } from '@home-safety/domain';
import type { Context } from '../context';
import { Account } from '../models/Account';
import { inTransaction } from '../models/database';
import { admit } from './accounts';
import { digestOf } from './digest';
import { hashPassword, passwordMatches } from './passwords';
import { fieldRefusal, Refusal } from './refusal';
import { recordRevocation } from './revocations';
import type { Viewer } from './sessions';

export const RESET_LINK_HOURS = 24;

/** Signs out every other device. */
export async function changePassword(
  viewer: Viewer,
  form: PasswordChange,
  context: Context,
  now: number,
): Promise<void> {
  const { passwordHash } = await Account.findById(viewer.id).orFail().lean();
  const wrong = fieldRefusal(400, 'wrong_password', 'currentPassword', "That isn't your current password.");
  if (!(await passwordMatches(form.currentPassword, passwordHash, context))) {
    // A repeat of a change whose reply was lost.
    if (await passwordMatches(form.newPassword, passwordHash, context)) return;
    throw wrong;
  }
  const newHash = await hashPassword(form.newPassword, context);
  if (!(await replacePassword({ _id: viewer.id, passwordHash }, newHash, now, viewer.sessionId))) throw wrong;
}

/** A new link cancels the one before. The token sits after `#`, so no proxy or log sees it. */
export async function issueResetLink(userId: string, publicUrl: string, now: number): Promise<string> {
  const secret = randomBytes(24).toString('base64url');
  const reset = { digest: digestOf('reset', secret), expiresAt: now + RESET_LINK_HOURS * HOUR_MS };
  await Account.updateOne({ _id: userId }, { reset });
  return `${publicUrl}/reset#${userId}.${secret}`;
}

/** Signs out every device, and signs this one in. */
export async function resetPassword(
  form: { token: string; newPassword: string },
  context: Context,
  now: number,
): Promise<SignInReply> {
  const [_id = '', secret = ''] = form.token.split('.');
  const linked = { _id, 'reset.digest': digestOf('reset', secret), 'reset.expiresAt': { $gt: now } };
  const replaced =
    (await Account.exists(linked)) &&
    (await replacePassword(linked, await hashPassword(form.newPassword, context), now));
  if (!replaced)
    throw new Refusal(
      410,
      'link_expired',
      'This link has been used or is too old. Please ask for a new one.',
    );
  return admit(await Account.findById(_id).orFail().lean(), context, now);
}

function replacePassword(
  filter: { _id: string; passwordHash?: string },
  passwordHash: string,
  now: number,
  keptSessionId = '',
): Promise<boolean> {
  return inTransaction(async (session) => {
    const before = await Account.findOneAndUpdate(
      filter,
      { $set: { passwordHash }, $unset: { reset: 1 }, $pull: { sessions: { id: { $ne: keptSessionId } } } },
      { session },
    ).lean();
    if (!before) return false;
    for (const { id } of before.sessions)
      if (id !== keptSessionId) await recordRevocation(['session', id], now, session);
    await recordRevocation(['password', before.passwordHash], now, session);
    if (before.reset) await recordRevocation(['reset', before.reset.digest], now, session);
    return true;
  });
}
