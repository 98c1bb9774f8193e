import { DAY_MS } from '@home-safety/domain';
import { expect, test, vi } from 'vitest';
import { Account } from '../models/Account';
import { photoFiles } from '../models/Photo';
import { runOperatorCommand } from '../scripts/operatorCommands';
import { cancelDeletion, eraseDueAccounts } from '../services/deletion';
import { boardOf } from './circle/support';
import { collectionNames, collectionsHolding, PASSING } from './support/contents';
import { fullHousehold } from './support/household';
import { pullAll } from './support/records';
import { PASSWORD } from './support/server';
import { rowsOf, useWearables } from './wearables/support';

const world = useWearables();
const { server } = world;
const login = ({ email }, password = PASSWORD) => server.client().post('/auth/login', { email, password });

/** These name nobody, which the scan after erasure checks. */
const IMPERSONAL = [...PASSING, 'databaseInfo', 'migrations', 'revocations'];

test('a request locks the account everywhere at once, and the operator can cancel it', async () => {
  const { member, helper, neighbor } = await fullHousehold(world, 'Ruth');
  const tablet = await server.signIn(member);
  const photo = (await helper.get(`/media/bathroom/link?owner=${member.id}`)).body.url;
  const { requestedAt } = (await member.post('/account/deletion')).body;

  const locked = { body: { error: { code: 'deleted', requestedAt } } };
  expect(await tablet.get('/changes')).toMatchObject({ status: 401, ...locked });
  expect(await member.post('/account/deletion')).toMatchObject({ status: 401, ...locked });
  expect(await login(member)).toMatchObject({ status: 403, ...locked });
  expect((await login(member, 'a guess')).body.error.code).toBe('wrong_credentials');
  expect((await helper.get(helper.at('/posts'))).status).toBe(403);
  expect((await server.client().get(photo)).status).toBe(403);
  expect(await boardOf(neighbor)).toMatchObject([{ status: 'open' }]);

  server.advance(29 * DAY_MS);
  expect(await eraseDueAccounts(server.now())).toBe(0);
  await runOperatorCommand(['cancel-deletion', member.email], { now: server.now() });
  server.advance(2 * DAY_MS);
  expect(await eraseDueAccounts(server.now())).toBe(0);
  expect((await tablet.get('/changes')).body.error.code).toBe('session_ended');
  const back = await server.signIn(member);
  expect((await pullAll(back, '/medicines')).records).toHaveLength(2);
  expect(await rowsOf(back)).toEqual([]);
  expect((await helper.get(helper.at('/posts'))).body.posts).toHaveLength(1);
});

test('after erasure, no collection and no photo storage holds anything of that person', async () => {
  const { member, neighbor } = await fullHousehold(world, 'Zenobia');
  const other = await fullHousehold(world, 'Edith');
  const othersRecords = await pullAll(other.member);
  const personal = (await collectionNames()).filter((name) => !IMPERSONAL.includes(name));
  expect(await collectionsHolding(member.id), 'Put the member in every collection').toEqual(personal);

  // What an upload leaves when its process is killed.
  await new Promise((done) => photoFiles.write(`${member.id}/cut-short/1`).end('bytes', done));
  const { requestedAt } = (await member.post('/account/deletion')).body;
  server.advance(30 * DAY_MS);
  expect(await eraseDueAccounts(server.now())).toBe(1);

  for (const trace of [member.id, member.email, 'Zenobia'])
    expect(await collectionsHolding(trace)).toEqual([]);
  expect(await member.get('/changes')).toMatchObject({
    status: 401,
    body: { error: { code: 'deleted', requestedAt } },
  });
  expect((await login(member)).body.error.code).toBe('wrong_credentials');
  expect(await pullAll(other.member)).toEqual(othersRecords);
  expect((await other.member.get('/media/bathroom/link')).status).toBe(200);
  expect(await boardOf(neighbor)).toHaveLength(1);
});

test('an erasure that is cut short cannot be canceled, and the scheduled job finishes it', async () => {
  const { member } = await fullHousehold(world, 'Hortense');
  await member.post('/account/deletion');
  server.advance(30 * DAY_MS);
  vi.spyOn(photoFiles, 'remove').mockRejectedValueOnce(new Error('The database went away.'));
  await expect(eraseDueAccounts(server.now())).rejects.toThrow('went away');
  expect(await cancelDeletion(member.id, server.now())).toBe(false);

  await server.restart({ runJobs: true, wearables: {} });
  await vi.waitUntil(async () => !(await Account.exists({ _id: member.id })), 60_000);
  expect(await collectionsHolding(member.id)).toEqual([]);
});
