import { apiErrorSchema, pushRequestSchema } from '@home-safety/domain';
import { sampleRecords } from '@home-safety/domain/src/samples';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { MAX_BODY_VALUES } from '../middleware/jsonBody';
import { routes } from '../routes';
import { DEFAULT_BODY_BYTES } from '../routes/serve';
import { contents } from './support/contents';
import { examplesOf, jsonWith, pathsIn } from './support/examples';
import { useServer } from './support/server';

const server = useServer();
const history = new Map(
  [...sampleRecords({ now: Date.now(), days: 30, seed: 1 })].map(([kind, all]) => [`/${kind.name}`, all]),
);
const NOTHING = z.strictObject({});
const MARKUP = '<img src=x onerror=alert(1)>';
let ruth;
beforeAll(async () => void (ruth = await server.member()));

/** Wrong wherever they are put. */
const NEVER_VALID = [
  '{"$gt":""}',
  '{"$ne":null}',
  '{"$where":"true"}',
  '[{"$regex":".*"}]',
  '{"__proto__":{"planEndsAt":1},"constructor":{"prototype":{}}}',
  '1e999',
  `[${'[],'.repeat(10_000)}0]`,
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  `${'{"a":'.repeat(8000)}1${'}'.repeat(8000)}`,
];

/** Wrong in most places. They are sent only where the route's schema says so. */
const anyJson = fc
  .oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(MARKUP, '\0', '\ud800', -1, 'x'.repeat(5000)),
  )
  .map((value) => JSON.stringify(value));

describe.each(routes.map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]))(
  '%s',
  (_name, route) => {
    const [params] = examplesOf(route.params ?? NOTHING);
    const [query] = examplesOf(route.query ?? NOTHING);
    const isPush = route.body === pushRequestSchema;
    const records = history.get(route.path);
    const bodySchema = route.document?.bodyType ? NOTHING : (route.document?.body ?? route.body ?? NOTHING);
    const bodies = records ? [{ records: records.slice(0, 1) }] : examplesOf(bodySchema);
    const hasBody = route.method !== 'get';

    async function expectRefusal({
      inPath = {},
      search = new URLSearchParams(query),
      json = JSON.stringify(bodies[0]),
      type = 'application/json',
    }) {
      const path = route.path.replace(/:(\w+)/g, (_all, key) => inPath[key] ?? params[key]);
      const { status, body } = await ruth.send(
        route.method,
        `${path}?${search}`,
        hasBody ? new Blob([json], { type }) : undefined,
      );
      const what = `${path}?${search} ${json}`.slice(0, 300);
      // A push answers for each record by itself.
      if (isPush && status === 200)
        return expect(
          body.results.map(({ stored }) => stored),
          what,
        ).not.toContain(true);
      expect([400, 403, 404, 413, 415], what).toContain(status);
      expect(apiErrorSchema.parse(body).error.message, what).toMatch(/^[^<>{}$]{5,160}$/);
    }

    test('refuses bad input plainly, and changes nothing', async () => {
      const before = await contents();

      for (const key of Object.keys(params))
        for (const text of [
          encodeURIComponent(MARKUP),
          '%7B%22%24gt%22%3A%22%22%7D',
          '%00',
          '%E0%A4%A',
          'x'.repeat(5000),
        ])
          await expectRefusal({ inPath: { [key]: text } });

      // A route that outside services call must let them add to its query.
      const strict = !(route.query ?? NOTHING).safeParse({ ...query, unknown: '1' }).success;
      for (const key of strict ? [...Object.keys(query), 'unknown'] : [])
        for (const extra of [`${key}[$ne]=1`, `${key}=a&${key}=b`, `${key}=${'x'.repeat(5000)}`]) {
          const others = Object.entries(query).filter(([other]) => other !== key);
          await expectRefusal({ search: `${new URLSearchParams(others)}&${extra}` });
        }

      if (hasBody) {
        const oversize = JSON.stringify({ text: 'x'.repeat(route.maxBodyBytes ?? DEFAULT_BODY_BYTES) });
        for (const json of [oversize, '{"cut":', MARKUP]) await expectRefusal({ json });
        await expectRefusal({ type: 'application/json; charset=nonsense' });
        if (route.body) await expectRefusal({ type: 'text/plain' });

        // Each bad body is a good one with one part spoiled, so that it gets as far as it can.
        const good = bodies.filter((body) => bodySchema.safeParse(body).success);
        expect(good, 'Teach support/examples.ts to make a good body for this route').not.toEqual([]);
        const places = good.flatMap((body) => pathsIn(body).map((path) => ({ body, path })));
        for (const { body, path } of places)
          await expectRefusal({ json: jsonWith(body, path, NEVER_VALID[0]) });
        await fc.assert(
          fc.asyncProperty(
            fc.constantFrom(...places),
            fc.oneof(fc.constantFrom(...NEVER_VALID), anyJson),
            async ({ body, path }, bad) => {
              const json = jsonWith(body, path, bad);
              fc.pre(NEVER_VALID.includes(bad) || !bodySchema.safeParse(JSON.parse(json)).success);
              await expectRefusal({ json });
            },
          ),
          { seed: 1, numRuns: 40 },
        );
      }

      expect(await contents()).toEqual(before);
    });
  },
);

test('a push of small size but very many values is refused whole', async () => {
  const [medicine] = history.get('/medicines');
  const withValues = (count) => ({
    ...medicine,
    values: { ...medicine.values, schedule: Array(count).fill(0) },
  });
  const send = async (count) => (await ruth.post('/medicines', { records: [withValues(count)] })).body;
  expect(await send(MAX_BODY_VALUES - 100)).toMatchObject({ results: [{ stored: false }] });
  expect(await send(MAX_BODY_VALUES)).toMatchObject({ error: { code: 'too_large' } });
});

test('an unknown route, and a body sent without a session, get the same error shape', async () => {
  expect((await ruth.get('/nothing-here')).body.error.code).toBe('not_found');
  expect((await ruth.send('PUT', '/checks', {})).body.error.code).toBe('not_found');
  expect((await server.client().post('/checks', { records: 'x'.repeat(100_000) })).status).toBe(401);
});
