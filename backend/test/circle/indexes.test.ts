import { expect, it } from 'vitest';
import { database } from '../../models/database';
import { useServer } from '../support/server';
import { ask, join, newId, post } from './support';

const server = useServer();

it('answers every circle query from an index, with no sort in memory', async () => {
  const ruth = await server.member();
  await database().setProfilingLevel('all');
  const sam = await join(ruth, await server.person());
  const posts = Array.from({ length: 22 }, () => post([sam]));
  for (const shared of posts) await ruth.post('/posts', shared);
  await (
    await ask(ruth)
  )(sam, 'claim');
  await sam.post(sam.at(`/posts/${posts[0].id}/replies`), { id: newId(), body: 'Hi' });
  for (const reader of [ruth, sam]) {
    const { next } = (await reader.get(sam.at('/posts'))).body;
    await reader.get(`${sam.at('/posts')}&before=${next}`);
    await reader.get('/circles');
  }
  await sam.get(`/media/${newId()}/link?owner=${ruth.id}`);
  await database().setProfilingLevel('off');

  const queries = await database()
    .collection('system.profile')
    .find({ ns: /\.(circles|posts)$/, planSummary: { $exists: true } })
    .toArray();
  expect(queries.length).toBeGreaterThan(30);
  const slow = queries.filter(
    ({ planSummary, hasSortStage }) => hasSortStage || planSummary.includes('COLLSCAN'),
  );
  expect(slow.map(({ command }) => command)).toEqual([]);
});
