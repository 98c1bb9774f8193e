import { circlesReplySchema, DAY_MS } from '@home-safety/domain';
import { describe, expect, it } from 'vitest';
import { database } from '../../models/database';
import { cancelDeletion, eraseDueAccounts } from '../../services/deletion';
import { setPlanEnd } from '../../services/plans';
import { finishRestore } from '../../services/restore';
import { useServer } from '../support/server';
import { ask, boardOf, invite, join, newId, post, refusal } from './support';

const server = useServer();
const standingOf = async (person) =>
  (await server.signIn(person).then((again) => again.get('/auth/session'))).body;

async function household() {
  const ruth = await server.member('Ruth');
  return { ruth, sam: await join(ruth, await server.person('Sam')) };
}

describe('an invite', () => {
  it('can be previewed signed out and accepted as people type it', async () => {
    const { code } = await invite(await server.member('Ruth'), 'Sam');
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    const preview = await server.client().post('/circle/invite/preview', { code: typed });
    expect(preview.body).toMatchObject({ ownerName: 'Ruth', name: 'Sam', role: 'family' });
    const sam = await server.person('Sam');
    expect((await sam.post('/circle/join', { code: typed })).body.people).toMatchObject([{ userId: sam.id }]);
    expect(server.logs.join()).not.toContain(code);
  });

  it('does not work after 7 days', async () => {
    const { code } = await invite(await server.member());
    const sam = await server.person();
    server.advance(7 * DAY_MS);
    expect(refusal(await sam.post('/circle/join', { code }))).toBe('409 invite_expired');
  });

  it('stays canceled when the cancel overtakes it', async () => {
    const ruth = await server.member();
    const id = newId();
    await ruth.delete(`/circle/members/${id}`);
    expect((await ruth.post('/circle/invite', { id, name: 'Sam', role: 'friend' })).body.people).toEqual([]);
  });
});

describe('plans', () => {
  it("cover a helper for the circle's screens only, until they leave", async () => {
    const { sam } = await household();
    expect(await standingOf(sam)).toMatchObject({ planActive: true, ownPlanActive: false });
    expect(refusal(await sam.get('/fixes'))).toBe('403 own_plan_needed');
    expect(refusal(await sam.get('/help-requests'))).toBe('403 own_plan_needed');
    await sam.post(sam.at('/circle/leave'));
    expect(refusal(await sam.get(sam.at('/circle')))).toBe('403 not_in_circle');
    expect(refusal(await sam.get('/circles'))).toBe('401 plan_inactive');
  });

  it('pause only the circle whose plan lapsed, and lose nothing', async () => {
    const { ruth, sam } = await household();
    const walter = await server.member('Walter');
    await join(walter, sam);
    await Promise.all([ask(ruth), ask(walter)]);
    await setPlanEnd(ruth.id, server.now() + DAY_MS, server.now());
    server.advance(DAY_MS);
    expect(refusal(await ruth.get('/help-requests'))).toBe('401 plan_inactive');
    expect(refusal(await sam.get(sam.at('/help-requests')))).toBe('403 circle_paused');
    const { circles } = circlesReplySchema.parse((await sam.get('/circles')).body);
    expect(
      circles.map(({ ownerName, paused, requests }) => [ownerName, paused, requests.length]).sort(),
    ).toEqual([
      ['Ruth', true, 0],
      ['Walter', false, 1],
    ]);
    await setPlanEnd(ruth.id, server.now() + DAY_MS, server.now());
    expect((await sam.get(sam.at('/help-requests'))).body.requests).toHaveLength(1);
  });
});

describe('deletion', () => {
  const everything = async () =>
    JSON.stringify(
      await Promise.all(['circles', 'posts'].map((name) => database().collection(name).find().toArray())),
    );

  it("reopens a helper's claims at once, and erases their words after 30 days", async () => {
    const ruth = await server.member();
    const helper = await join(ruth, await server.person('Zebulon'));
    const [act, shared] = [await ask(ruth), post([helper])];
    await act(helper, 'claim');
    await act(helper, { type: 'note', id: newId(), body: 'Zebulon was here' });
    await ruth.post('/posts', shared);
    await helper.post(helper.at(`/posts/${shared.id}/replies`), { id: newId(), body: 'And here' });
    await helper.post('/account/deletion');
    expect(await boardOf(ruth)).toMatchObject([{ status: 'open', claim: null }]);
    expect((await ruth.get('/circle')).body.people).toEqual([]);
    await eraseDueAccounts(server.now() + 31 * DAY_MS);
    expect(await everything()).not.toMatch(new RegExp(`Zebulon|And here|${helper.id}`));
  });

  it("shuts a member's circle at once, opens it if canceled, and erases it after 30 days", async () => {
    const { ruth, sam } = await household();
    const { code } = await invite(ruth);
    await ruth.post('/posts', post([sam]));
    await ruth.post('/account/deletion');
    expect(refusal(await sam.get(sam.at('/posts')))).toBe('403 not_in_circle');
    expect(refusal(await server.client().post('/circle/invite/preview', { code }))).toBe(
      '404 invite_unknown',
    );
    await cancelDeletion(ruth.id, server.now());
    expect((await sam.get(sam.at('/posts'))).body.posts).toHaveLength(1);
    await (await server.signIn(ruth)).post('/account/deletion');
    await eraseDueAccounts(server.now() + 31 * DAY_MS);
    expect(await everything()).not.toContain(ruth.id);
  });
});

it('keeps removals, canceled invites, location switches and taken-back posts after a restore', async () => {
  const { ruth, sam } = await household();
  const lena = await join(ruth, await server.person('Lena'));
  const [unused, shared] = [await invite(ruth), post([lena])];
  await ruth.post('/posts', shared);
  await ruth.patch(`/circle/members/${lena.seat}`, { shareLocation: true });
  await (
    await ask(ruth)
  )(sam, 'claim');
  const collections = ['circles', 'posts'].map((name) => database().collection(name));
  const backup = await Promise.all(collections.map((collection) => collection.find().toArray()));

  for (const id of [sam.seat, unused.id]) await ruth.delete(`/circle/members/${id}`);
  await ruth.patch(`/circle/members/${lena.seat}`, { shareLocation: false });
  await ruth.delete(`/posts/${shared.id}`);
  for (const [index, collection] of collections.entries()) {
    await collection.deleteMany();
    await collection.insertMany(backup[index]);
  }
  await finishRestore(server.now());

  expect((await ruth.get('/circle')).body.people).toMatchObject([{ name: 'Lena', shareLocation: false }]);
  expect(refusal(await sam.get(sam.at('/help-requests')))).toBe('403 not_in_circle');
  expect(await boardOf(ruth)).toMatchObject([{ status: 'open' }]);
  expect((await ruth.get('/posts')).body.posts).toEqual([]);
});

it('stops guessing at codes', async () => {
  await server.restart({ rateLimitScale: 0.1 });
  const answers = [];
  for (let guess = 0; guess < 6; guess += 1) {
    answers.push((await server.client().post('/circle/invite/preview', { code: 'AAAAAAAA' })).status);
  }
  expect(answers).toContain(429);
});
