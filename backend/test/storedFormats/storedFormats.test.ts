import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { recordKinds } from '@home-safety/domain';
import mongoose from 'mongoose';
import { expect, test } from 'vitest';
import { STORED_FORMAT } from '../../migrations';
import { database } from '../../models/database';
import { DatabaseInfo } from '../../models/DatabaseInfo';
import { WearableLink } from '../../models/WearableLink';
import { openTokens } from '../../wearables/sealedTokens';
import { contents, replaceContents } from '../support/contents';
import { fullHousehold } from '../support/household';
import { checkRecord } from '../support/records';
import { useWearables } from '../wearables/support';

const { EJSON } = mongoose.mongo.BSON;
const world = useWearables();
const { server } = world;
const fileOf = (name) => new URL(name, import.meta.url);
const read = (name) => EJSON.parse(readFileSync(fileOf(name), 'utf8'));
const CURRENT = `format-${STORED_FORMAT}.json`;
const READS = ['/auth/session', '/changes', '/circles', '/posts', '/devices'];

// Run with WRITE_STORED_SAMPLE=1 for a new format, collection or kind. If the present sample was released,
// keep it under another name first: every sample in this folder is opened.
if (process.env.WRITE_STORED_SAMPLE)
  test(`writes ${CURRENT}`, async () => {
    const { member } = await fullHousehold(world, 'Ruth');
    const replies = {};
    for (const path of READS) replies[path] = (await member.get(path)).body;
    const { email, token } = member;
    const sample = { writtenAt: server.now(), email, token, replies, collections: await contents() };
    writeFileSync(fileOf(CURRENT), EJSON.stringify(sample, undefined, 2));
  });

test("this release's sample has every collection and every kind of record", async () => {
  const { collections } = read(CURRENT);
  expect(Object.keys(collections).filter((name) => collections[name].length > 0)).toEqual(
    Object.keys(await contents()),
  );
  expect(new Set(collections.records.map(({ kind }) => kind))).toEqual(
    new Set(recordKinds.map(({ name }) => name)),
  );
});

test.each(readdirSync(fileOf('.')).filter((name) => name.endsWith('.json')))('%s opens', async (name) => {
  const { writtenAt, email, token, replies, collections } = read(name);
  await database().dropDatabase();
  await replaceContents(collections);
  await server.restart({ clock: () => writtenAt });
  expect((await DatabaseInfo.findOne()).format).toBe(STORED_FORMAT);

  const phone = server.client(token);
  for (const [path, reply] of Object.entries(replies))
    expect((await phone.get(path)).body).toMatchObject(reply);
  for (const { kind, ...record } of replies['/changes'].records)
    expect(recordKinds.find((known) => known.name === kind).schema.parse(record)).toEqual(record);
  expect((await server.client().get((await phone.get('/media/bathroom/link')).body.url)).status).toBe(200);
  expect((await phone.get('/media/blurry/link')).status).toBe(404);
  const link = await WearableLink.findOne().lean();
  expect(openTokens(link.tokens, link._id, server.context.keys.providerTokens)).toBeTruthy();

  await (await server.signIn({ email })).post('/checks', { records: [checkRecord(99)] });
  const { body } = await phone.get(`/changes?since=${replies['/changes'].cursor}`);
  expect(body).toMatchObject({ restored: false, records: [checkRecord(99)] });
});
