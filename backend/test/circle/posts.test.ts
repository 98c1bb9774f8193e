import { feedPageSchema } from '@home-safety/domain';
import { expect, it } from 'vitest';
import { Post } from '../../models/Post';
import { uploadPhoto } from '../support/photos';
import { useServer } from '../support/server';
import { ask, join, newId, post, refusal } from './support';

const server = useServer();
const LOCATION = { type: 'location', lat: 40.7, lng: -74, accuracyMeters: 20, locatedAt: 1 };
const feedOf = async (helper) => (await helper.get(helper.at('/posts'))).body.posts.map(({ id }) => id);

async function household() {
  const ruth = await server.member('Ruth');
  const [sam, lena] = [
    await join(ruth, await server.person('Sam')),
    await join(ruth, await server.person('Lena')),
  ];
  return { ruth, sam, lena };
}

it('shows a post to its recipients only: not to later joiners, nor to someone who joins again', async () => {
  const { ruth, sam, lena } = await household();
  const shared = post([sam]);
  await ruth.post('/posts', shared);
  const late = await join(ruth, await server.person());
  expect(await Promise.all([sam, lena, late].map(feedOf))).toEqual([[shared.id], [], []]);
  await ruth.delete(`/circle/members/${sam.seat}`);
  expect(await feedOf(await join(ruth, sam))).toEqual([]);
});

it('checks recipients again on arrival', async () => {
  const { ruth, sam, lena } = await household();
  await ruth.delete(`/circle/members/${sam.seat}`);
  expect((await ruth.post('/posts', post([sam, lena]))).body.recipientIds).toEqual([lena.seat]);
  expect(refusal(await ruth.post('/posts', post([sam])))).toBe('409 no_recipients');
});

it('shares a location only while the switch is on', async () => {
  const { ruth, sam, lena } = await household();
  const location = post([sam, lena], LOCATION);
  expect(refusal(await ruth.post('/posts', location))).toBe('409 no_recipients');
  await ruth.patch(`/circle/members/${sam.seat}`, { shareLocation: true });
  await ruth.post('/posts', location);
  await ruth.patch(`/circle/members/${lena.seat}`, { shareLocation: true });
  expect(await Promise.all([sam, lena].map(feedOf))).toEqual([[location.id], []]);
  await ruth.patch(`/circle/members/${sam.seat}`, { shareLocation: false });
  expect(await feedOf(sam)).toEqual([]);
});

it('does not bring a taken-back post back with a late repeat', async () => {
  const { ruth, sam } = await household();
  const shared = post([sam]);
  await ruth.post('/posts', shared);
  await ruth.delete(`/posts/${shared.id}`);
  await ruth.post('/posts', shared);
  expect(await feedOf(sam)).toEqual([]);
});

it('keeps a reply as typed, up to 280 characters', async () => {
  const { ruth, sam } = await household();
  const shared = post([sam]);
  await ruth.post('/posts', shared);
  const reply = (body) => sam.post(sam.at(`/posts/${shared.id}/replies`), { id: newId(), body });
  expect((await reply('$body <b>')).body.replies).toMatchObject([{ authorName: 'Sam', body: '$body <b>' }]);
  expect((await reply('x'.repeat(281))).body.error.fields.body).toBe('Please keep this to 280 characters.');
});

it('pages newest first without a gap or a double, also among posts of the same moment', async () => {
  const { ruth, sam } = await household();
  const posts = Array.from({ length: 45 }, () => post([sam]));
  for (const shared of posts) await ruth.post('/posts', shared);
  await Post.updateMany(
    { circleId: ruth.id, id: { $in: posts.slice(0, 30).map(({ id }) => id) } },
    { createdAt: 5 },
  );
  const pages = [feedPageSchema.parse((await sam.get(sam.at('/posts'))).body)];
  while (pages.at(-1).next && pages.length < 5) {
    pages.push((await sam.get(`${sam.at('/posts')}&before=${pages.at(-1).next}`)).body);
  }
  const seen = pages.flatMap((page) => page.posts);
  expect(pages.map((page) => page.posts.length)).toEqual([20, 20, 5]);
  expect(new Set(seen.map(({ id }) => id)).size).toBe(45);
  expect(seen.map(({ createdAt }) => createdAt)).toEqual(
    seen.map(({ createdAt }) => createdAt).sort((a, b) => b - a),
  );
});

it('stops showing a photo once its post is taken back, or its request withdrawn or edited without it', async () => {
  const { ruth, sam } = await household();
  const keys = [newId(), newId(), newId()];
  const shared = post([sam], { type: 'photo', photoKey: keys[0] });
  await Promise.all([ruth.post('/posts', shared), ...keys.map((key) => uploadPhoto(ruth, key))]);
  const [withdrawn, edited] = [
    await ask(ruth, { photoKey: keys[1] }),
    await ask(ruth, { photoKey: keys[2] }),
  ];
  await withdrawn(sam, 'claim');
  const links = await Promise.all(keys.map((key) => sam.get(`/media/${key}/link?owner=${ruth.id}`)));
  const statuses = () => Promise.all(links.map(async ({ body }) => (await sam.get(body.url)).status));
  expect(await statuses()).toEqual([200, 200, 200]);
  await ruth.delete(`/posts/${shared.id}`);
  await withdrawn(ruth, 'withdraw');
  await edited(ruth, {
    type: 'edit',
    wording: { title: 'New', details: '', neededBy: null },
    keepPhoto: false,
  });
  expect(await statuses()).toEqual([403, 403, 403]);
});
