import { MINUTE_MS } from '@home-safety/domain';
import { beforeEach, expect, test } from 'vitest';
import { RateWindow } from '../models/RateWindow';
import { collectionsHolding } from './support/contents';
import { PASSWORD, useServer } from './support/server';

// The clock stands still, so that no test straddles two windows.
let now = Date.now();
const server = useServer({ rateLimitScale: 1, clock: () => now });
beforeEach(() => RateWindow.deleteMany({}));

const login = (email, password) => server.client().post('/auth/login', { email, password });
const statusesOf = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, send))).map(({ status }) => status).sort();

test('guessing is stopped after 15 tries, across a restart, and for that account alone', async () => {
  const [ruth, sam] = [await server.person(), await server.person()];
  expect(await statusesOf(20, () => login(ruth.email.toUpperCase(), 'guess'))).toEqual([
    ...Array(15).fill(401),
    ...Array(5).fill(429),
  ]);
  await server.restart();
  const { status, body, headers } = await login(ruth.email, PASSWORD);
  expect([status, body.error.message]).toEqual([429, expect.stringContaining('wait 15 minutes')]);
  expect(Number(headers.get('retry-after'))).toBeLessThanOrEqual(900);
  expect((await login(sam.email, PASSWORD)).status).toBe(200);
  expect(await collectionsHolding(ruth.email)).toEqual(['accounts']);

  now += 15 * MINUTE_MS;
  expect((await login(ruth.email, PASSWORD)).status).toBe(200);
});

test('right passwords do not count', async () => {
  const { email } = await server.person();
  for (let count = 0; count < 25; count += 1) expect((await login(email, PASSWORD)).status).toBe(200);
});

test('guessing plan codes is stopped', async () => {
  const sam = await server.person();
  expect((await statusesOf(16, () => sam.post('/account/plan', { code: 'AAAAAAAAAAAA' }))).at(-1)).toBe(429);
});
