import { DAY_MS, ERASURE_DELAY_DAYS } from '@home-safety/domain';
import type { AccountDoc } from '../models/Account';
import { findAccountByEmail } from '../services/accounts';
import { currentEpoch } from '../services/cursors';
import { cancelDeletion } from '../services/deletion';
import { issueResetLink, RESET_LINK_HOURS } from '../services/passwordChanges';
import { DEFAULT_PLAN_DAYS, issuePlanCode, setPlanEnd } from '../services/plans';

interface Surroundings {
  publicUrl?: string;
  now: number;
}

interface Command {
  takes: string[];
  does: string;
  run(args: string[], surroundings: Surroundings): Promise<string>;
}

const COMMANDS: Record<string, Command> = {
  'plan-code': {
    takes: ['[days]'],
    does: `Make a code that starts or extends one plan (${DEFAULT_PLAN_DAYS} days by default)`,
    run: ([days]) => issuePlanCode(daysOf(days)),
  },
  'start-plan': {
    takes: ['<email>', '[days]'],
    does: 'Make a plan run for that many days from now',
    async run([email, days], { now }) {
      await setPlanEnd((await accountOf(email))._id, now + daysOf(days) * DAY_MS, now);
      return describe(await accountOf(email), now);
    },
  },
  'end-plan': {
    takes: ['<email>'],
    does: 'End a plan now. Its data is kept.',
    async run([email], { now }) {
      await setPlanEnd((await accountOf(email))._id, null, now);
      return describe(await accountOf(email), now);
    },
  },
  show: {
    takes: ['<email>'],
    does: "Show an account's plan and any deletion request",
    run: async ([email], { now }) => describe(await accountOf(email), now),
  },
  'reset-link': {
    takes: ['<email>'],
    does: `Make a link that sets a new password once, within ${RESET_LINK_HOURS} hours`,
    async run([email], { publicUrl, now }) {
      if (!publicUrl) throw new Error('Set PUBLIC_URL to the address that people open.');
      const account = await accountOf(email);
      if (account.deletionRequestedAt !== null)
        throw new Error('That account is locked. Run cancel-deletion first.');
      return issueResetLink(account._id, publicUrl.replace(/\/+$/, ''), now);
    },
  },
  'cancel-deletion': {
    takes: ['<email>'],
    does: 'Unlock an account that has not been erased yet',
    async run([email], { now }) {
      if (!(await cancelDeletion((await accountOf(email))._id, now)))
        throw new Error('That account has no deletion that can be canceled.');
      return describe(await accountOf(email), now);
    },
  },
};

const callOf = (name: string, { takes }: Command): string => [name, ...takes].join(' ');

export const USAGE = [
  'Commands:',
  ...Object.entries(COMMANDS).map(
    ([name, command]) => `  ${callOf(name, command).padEnd(28)}${command.does}`,
  ),
].join('\n');

/** Needs an open database connection. Returns what to print, or throws what went wrong. */
export async function runOperatorCommand(
  [name = '', ...args]: string[],
  surroundings: Surroundings,
): Promise<string> {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new Error(`There is no command "${name}".\n${USAGE}`);
  const required = command.takes.filter((word) => word.startsWith('<')).length;
  if (args.length < required || args.length > command.takes.length)
    throw new Error(`Use: ${callOf(name, command)}`);
  // Fails on a mistyped database name, where a new code would never be found.
  await currentEpoch();
  return command.run(args, surroundings);
}

function daysOf(typed = String(DEFAULT_PLAN_DAYS)): number {
  if (!/^[1-9]\d{0,3}$/.test(typed)) throw new Error('Days must be a whole number from 1 to 9999.');
  return Number(typed);
}

async function accountOf(email = ''): Promise<AccountDoc> {
  const account = await findAccountByEmail(email.trim().toLowerCase());
  if (!account) throw new Error(`No account has the address ${email}.`);
  return account;
}

function describe({ email, planEndsAt, deletionRequestedAt }: AccountDoc, now: number): string {
  const day = (instant: number): string => new Date(instant).toISOString().slice(0, 10);
  const plan =
    planEndsAt !== null && planEndsAt > now ? `has a plan until ${day(planEndsAt)}` : 'has no plan';
  if (deletionRequestedAt === null) return `${email} ${plan}.`;
  const erasure = day(deletionRequestedAt + ERASURE_DELAY_DAYS * DAY_MS);
  return `${email} ${plan}. Deletion was requested on ${day(deletionRequestedAt)}, and it will be erased on ${erasure}.`;
}
