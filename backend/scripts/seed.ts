import { DAY_MS } from '@home-safety/domain';
import { sampleRecords } from '@home-safety/domain/src/samples';
import type { Context } from '../context';
import { Account } from '../models/Account';
import { DATABASE_INFO_ID, DatabaseInfo } from '../models/DatabaseInfo';
import { createAccount, findAccountByEmail } from '../services/accounts';
import { digestOf } from '../services/digest';
import { hashPassword } from '../services/passwords';
import { setPlanEnd } from '../services/plans';
import { storeRecords } from '../services/records';
import { seedCircle } from './seedCircle';

export const DEMO_PEOPLE = {
  member: { email: 'member@example.com', displayName: 'Margaret' },
  newMember: { email: 'new@example.com', displayName: 'Walter' },
  helper: { email: 'helper@example.com', displayName: 'Dana' },
  noPlan: { email: 'noplan@example.com', displayName: 'Frank' },
};

const DEMO_PLAN_DAYS = 3650;

/** Seeds a database once, so that what people change or delete stays so. A new password is applied again. */
export async function seedDemoPeople(password: string, context: Context, now: number): Promise<void> {
  const seededWith = digestOf('demo', password, context.settings.secret);
  const info = await DatabaseInfo.findById(DATABASE_INFO_ID).orFail().lean();
  if (info.seededWith === seededWith) return;
  if (info.seededWith === undefined) await createDemoPeople(password, context, now);
  await Account.updateMany(
    { email: { $in: Object.values(DEMO_PEOPLE).map(({ email }) => email) } },
    { passwordHash: await hashPassword(password, context) },
  );
  await DatabaseInfo.updateOne({ _id: DATABASE_INFO_ID }, { seededWith });
}

async function createDemoPeople(password: string, context: Context, now: number): Promise<void> {
  const ensure = async (person: { email: string; displayName: string }): Promise<string> => {
    const account =
      (await findAccountByEmail(person.email)) ??
      (await createAccount({ ...person, password }, context, now));
    if (!account) throw new Error(`Could not seed ${person.email}.`);
    return account._id;
  };
  const { member, helper, newMember, noPlan } = DEMO_PEOPLE;
  const [memberId, helperId, newId] = await Promise.all([
    ensure(member),
    ensure(helper),
    ensure(newMember),
    ensure(noPlan),
  ]);
  for (const id of [memberId, newId]) await setPlanEnd(id, now + DEMO_PLAN_DAYS * DAY_MS, now);
  for (const [kind, records] of sampleRecords({ now, days: 30, seed: 1 }))
    await storeRecords(memberId, kind, records);
  await seedCircle({ memberId, helperId }, now);
}
