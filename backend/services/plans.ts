import { randomInt } from 'node:crypto';
import { DAY_MS, PLAN_CODE_ALPHABET, PLAN_CODE_LENGTH } from '@home-safety/domain';
import { Account } from '../models/Account';
import { inTransaction } from '../models/database';
import { PlanCode } from '../models/PlanCode';
import type { AccountChange } from './accountHooks';
import { digestOf } from './digest';
import { forEachFeature } from './featureHooks';
import { fieldRefusal } from './refusal';

export const DEFAULT_PLAN_DAYS = 365;

/** Returns the code in groups of four. Only its digest is kept. */
export async function issuePlanCode(days: number): Promise<string> {
  const pick = (): string => PLAN_CODE_ALPHABET.charAt(randomInt(PLAN_CODE_ALPHABET.length));
  const code = Array.from({ length: PLAN_CODE_LENGTH }, pick).join('');
  await PlanCode.create({ _id: digestOf('plan', code), days });
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** Adds the code's days to what is left of the plan. The same person sending it again changes nothing. */
export async function redeemPlanCode(userId: string, code: string, now: number): Promise<void> {
  await inTransaction(async (session) => {
    const _id = digestOf('plan', code);
    const found = await PlanCode.findById(_id, null, { session }).lean();
    if (!found)
      throw fieldRefusal(
        404,
        'code_unknown',
        'code',
        "We don't know that code. Please check it and try again.",
      );
    const account = await Account.findById(userId, 'planEndsAt', { session }).orFail().lean();
    const paidUntil = Math.max(now, account.planEndsAt ?? 0);
    if (found.usedBy === userId && paidUntil > now) return;
    if (found.usedBy !== null)
      throw fieldRefusal(409, 'code_used', 'code', 'That code has already been used.');
    await PlanCode.updateOne({ _id }, { usedBy: userId }, { session });
    await writePlanEnd({ userId, now, session }, paidUntil + found.days * DAY_MS);
  });
}

export async function setPlanEnd(userId: string, planEndsAt: number | null, now: number): Promise<void> {
  await inTransaction((session) => writePlanEnd({ userId, now, session }, planEndsAt));
}

async function writePlanEnd(change: AccountChange, planEndsAt: number | null): Promise<void> {
  await Account.updateOne({ _id: change.userId }, { planEndsAt }, { session: change.session });
  await forEachFeature((hooks) => hooks.onPlanChanged?.({ ...change, planEndsAt }));
}
