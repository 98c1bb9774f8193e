import { helpActionSchema } from '@home-safety/domain';
import { expect, it } from 'vitest';
import { routes } from '../../routes';
import { useServer } from '../support/server';
import { ACCESS_TABLE } from './table';
import { buildWorld, CALLERS, type World } from './world';

const server = useServer();

it('has a row for every route of the server, and for every help action', () => {
  const listed = ACCESS_TABLE.map(([route]) => route);
  const served = routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  expect([...new Set(listed)].sort()).toEqual(served.sort());
  expect(listed.filter((route) => route.endsWith('/actions'))).toHaveLength(helpActionSchema.options.length);
});

/** What is Ruth's alone to change. */
async function ownersData({ callers: { owner }, linkTo, photos }: World) {
  const [records, photo] = await Promise.all([owner.get('/changes'), owner.get(linkTo(photos.private))]);
  return [records.body.records, photo.status];
}

it.each(ACCESS_TABLE.map(([route, statuses, call]) => ({ route, statuses, call })))(
  '$route answers $statuses',
  async ({ route, statuses, call }) => {
    const world = await buildWorld(server);
    const before = await ownersData(world);
    const [method, path] = route.split(' ');
    const answered: number[] = [];
    // The owner goes last, since her call may take away what the others ask for.
    for (const name of [...CALLERS].reverse()) {
      if (name === 'owner') expect(await ownersData(world)).toEqual(before);
      const caller = world.callers[name];
      const { status, body } = await (call ? call(caller, world) : caller.send(method, path));
      answered.unshift(status);
      const hidden = world.secrets
        .filter(({ knownTo }) => !knownTo.includes(name))
        .flatMap(({ words }) => words);
      expect(
        hidden.filter((word) => JSON.stringify(body).includes(word)),
        name,
      ).toEqual([]);
    }
    expect(answered).toEqual(statuses);
  },
);
