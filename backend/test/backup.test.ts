import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { connectDatabase, database } from '../models/database';
import { backUp, snapshotOf } from '../scripts/backupDatabase';
import { restoreFrom } from '../scripts/restoreDatabase';
import { cancelDeletion } from '../services/deletion';
import { join, post, refusal } from './circle/support';
import { uploadPhoto } from './support/photos';
import { checkRecord, pullAll } from './support/records';
import { useServer } from './support/server';

const server = useServer();
const folder = mkdtempSync(path.join(tmpdir(), 'home-safety-test-'));
afterAll(() => rm(folder, { recursive: true }));

const newFile = () => path.join(folder, `${randomUUID()}.gz`);
const restore = (file, options = {}) => restoreFrom(file, { replace: true, now: server.now(), ...options });

async function backup(options = {}) {
  const file = newFile();
  await backUp(file, { now: server.now(), ...options });
  return file;
}

async function altered(file, change) {
  const copy = newFile();
  await writeFile(copy, gzipSync(change(gunzipSync(await readFile(file)).toString())));
  return copy;
}

test('a lost database comes back with its records, photos, sessions and indexes, and phones are told', async () => {
  const ruth = await server.member('Ruth\t"Ünï"\u2028😀');
  await ruth.post('/checks', { records: [checkRecord(1)] });
  await uploadPhoto(ruth, 'bathroom-photo');
  const photo = async () => (await ruth.get((await ruth.get('/media/bathroom-photo/link')).body.url)).body;
  const before = { pulled: await pullAll(ruth), photo: await photo() };
  const file = await backup();
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  await ruth.post('/checks', { records: [checkRecord(2)] });

  await database().dropDatabase();
  expect(await restore(file, { replace: false })).toMatchObject({ databaseWasLost: true });

  const { body } = await ruth.get(`/changes?since=${before.pulled.cursor}`);
  expect(body).toMatchObject({ restored: true, records: before.pulled.records });
  expect(await photo()).toEqual(before.photo);
  expect((await ruth.get('/auth/session')).body.user.displayName).toBe(ruth.displayName);
  const twin = { displayName: 'Twin', email: ruth.email, password: 'another password' };
  expect(refusal(await server.client().post('/auth/sign-up', twin))).toBe('409 email_taken');
});

test.each(['still there', 'lost'])(
  'access that ended after the backup stays ended, when the database is %s',
  async (state) => {
    const [ruth, leaver, doubter] = await Promise.all([server.member(), server.member(), server.member()]);
    const removed = await join(ruth, await server.member());
    const kept = await join(ruth, await server.person());
    const tablet = await server.signIn(ruth);
    const [takenBack, shared] = [post([kept]), post([kept])];
    for (const draft of [takenBack, shared]) await ruth.post('/posts', draft);
    await doubter.post('/account/deletion');
    const file = await backup();

    await ruth.delete(`/posts/${takenBack.id}`);
    await leaver.post('/account/deletion');
    await ruth.delete(`/circle/members/${removed.seat}`);
    await tablet.post('/auth/logout');
    await cancelDeletion(doubter.id, server.now());
    const newcomer = await server.member();
    const revocations = state === 'lost' ? await backup({ revocationsOnly: true }) : undefined;
    if (state === 'lost') await database().dropDatabase();
    await restore(file, { revocations });

    expect(refusal(await leaver.get('/changes'))).toBe('401 deleted');
    expect(refusal(await removed.get(removed.at('/help-requests')))).toBe('403 not_in_circle');
    expect(refusal(await tablet.get('/changes'))).toBe('401 session_ended');
    expect((await kept.get(kept.at('/posts'))).body.posts).toMatchObject([{ id: shared.id }]);
    expect((await server.signIn(doubter)).id).toBe(doubter.id);
    // Not `deleted`, which would wipe the only copy of their records.
    expect(refusal(await newcomer.get('/changes'))).toBe('401 session_ended');
  },
);

test('newer revocations win when they are given only on a second run', async () => {
  const [ruth, leaver, doubter] = await Promise.all([server.member(), server.member(), server.member()]);
  const sam = await join(ruth, await server.person());
  const shareLocation = (on) => ruth.patch(`/circle/members/${sam.seat}`, { shareLocation: on });
  await shareLocation(true);
  for (const person of [leaver, doubter]) await person.post('/account/deletion');
  await cancelDeletion(leaver.id, server.now());
  const leaverAgain = await server.signIn(leaver);
  const file = await backup();

  await shareLocation(false);
  await leaverAgain.post('/account/deletion');
  await cancelDeletion(doubter.id, server.now());
  const revocations = await backup({ revocationsOnly: true });
  await database().dropDatabase();
  // The last run shows that an older file undoes nothing.
  for (const options of [{}, { revocations }, { revocations: file }]) await restore(file, options);

  expect((await ruth.get('/circle')).body.people).toMatchObject([{ shareLocation: false }]);
  expect(refusal(await leaverAgain.get('/changes'))).toBe('401 deleted');
  expect((await server.signIn(doubter)).id).toBe(doubter.id);
});

test('a backup taken during writes holds one moment', async () => {
  const ruth = await server.member();
  await ruth.post('/checks', { records: [checkRecord(1)] });
  const rows = [];
  for await (const { collection, doc } of snapshotOf(['records', 'revisionCounters'])) {
    if (rows.length === 0) await ruth.post('/checks', { records: [checkRecord(2)] });
    rows.push({ collection, owner: doc.owner ?? doc._id, revision: Number(doc.revision) });
  }

  expect(rows.filter(({ owner }) => owner === ruth.id)).toMatchObject([
    { collection: 'records', revision: 1 },
    { collection: 'revisionCounters', revision: 1 },
  ]);
});

test('a restore that should not go ahead changes nothing', async () => {
  const file = await backup();
  const ruth = await server.member();
  const cutShort = newFile();
  await writeFile(cutShort, (await readFile(file)).subarray(0, -40));
  const refusals = [
    [file, { replace: false }, /add --replace/],
    [newFile(), {}, /does not exist/],
    [cutShort, {}, /not a whole backup/],
    [file, { revocations: cutShort }, /not a whole backup/],
    [await altered(file, (text) => text.replace(/end\n$/, '')), {}, /not a whole backup/],
    [await altered(file, (text) => text.replace(/"format":\d+/, '"format":99')), {}, /newer release/],
    [await backup({ revocationsOnly: true }), {}, /only revocations/],
  ];
  for (const [source, options, message] of refusals)
    await expect(restore(source, options)).rejects.toThrow(message);
  await expect(backUp(file, { now: server.now() })).rejects.toThrow(/already exists/);
  expect((await ruth.get('/changes')).status).toBe(200);
});

test('no server starts and no backup is taken on half a restore', async () => {
  const ruth = await server.member();
  const file = await backup();
  const withDuplicate = await altered(file, (text) => text.replace(/^accounts\t.*\n/m, '$&$&'));
  await expect(restore(withDuplicate)).rejects.toThrow(/duplicate key/);

  await expect(backup()).rejects.toThrow(/has not finished/);
  await expect(server.restart()).rejects.toThrow(/has not finished/);

  await connectDatabase(server.mongoUri);
  await restore(file);
  await server.restart();
  expect((await server.client(ruth.token).get('/changes')).status).toBe(200);
});
