import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { describeError } from '../context';
import { migrate, STORED_FORMAT } from '../migrations';
import { database } from '../models/database';
import { DatabaseInfo } from '../models/DatabaseInfo';
import { productionSettings } from '../settings';
import { checkRecord } from './support/records';
import { PASSWORD, useServer } from './support/server';

const folder = mkdtempSync(join(tmpdir(), 'home-safety-pages-'));
for (const site of ['website', 'app']) {
  mkdirSync(join(folder, site));
  writeFileSync(join(folder, site, 'index.html'), site);
}
afterAll(() => rmSync(folder, { recursive: true }));

const server = useServer({
  websiteDir: join(folder, 'website'),
  appDir: join(folder, 'app'),
  sentryDsn: 'https://key@errors.example.com/1',
  corsOrigins: ['https://friend.example.com'],
});
const get = (path, headers = {}) => fetch(server.url + path, { headers });

test('the website and the app are served, and only the app may reach outside', async () => {
  const [website, app] = await Promise.all(
    ['/join/ACDEFGHJ', '/app/'].map((path) => get(path, { accept: 'text/html' })),
  );
  expect([await website.text(), await app.text()]).toEqual(['website', 'app']);
  expect(website.headers.get('content-security-policy')).not.toContain('https:');
  expect(app.headers.get('content-security-policy')).toContain(
    "connect-src 'self' blob: data: https://api.fda.gov https://errors.example.com",
  );
  expect((await get('/app/missing.js')).status).toBe(404);
});

test('only listed origins may call the API from a browser', async () => {
  const allowed = async (origin) =>
    (await get('/health', { origin })).headers.get('access-control-allow-origin');
  expect(await allowed('https://friend.example.com')).toBe('https://friend.example.com');
  expect(await allowed('https://stranger.example.com')).toBeNull();
});

test('logs hold no token, password, address, code or record', async () => {
  const ruth = await server.member();
  await ruth.post('/checks', { records: [checkRecord(1)] });
  await ruth.get('/media/private-key/link');
  await get('/join/ACDEFGHJ', { accept: 'text/html' });
  await ruth.post('/checks', new Blob(['{"note": "warfarin'], { type: 'application/json' }));
  const written = server.logs.join('');
  expect(written).toContain('"route":"/media/:key/link"');
  for (const secret of [ruth.token, ruth.email, PASSWORD, 'bathroom', 'private-key', 'ACDEFGHJ', 'warfarin'])
    expect(written).not.toContain(secret);

  const error = Object.assign(new Error('dup key: warfarin\n    at warfarin'), { keyValue: 'warfarin' });
  expect(JSON.stringify(describeError(error))).toContain('server.test.ts');
  expect(JSON.stringify(describeError(error))).not.toContain('warfarin');
});

describe('migrations', () => {
  test('run one at a time, and once', async () => {
    await database().collection('migrations').deleteMany({});
    let inside = 0;
    const alone = async () => {
      expect((inside += 1)).toBe(1);
      await database().command({ ping: 1 });
      inside -= 1;
    };
    await Promise.all([1, 2, 3].map(() => migrate(alone)));
    expect(await database().collection('migrations').countDocuments()).toBe(STORED_FORMAT);
  });

  test("take over a dead process's lock", async () => {
    await database()
      .collection('locks')
      .insertOne({ _id: 'startup', holder: 'dead', until: Date.now() + 300 });
    await migrate();
    expect(await database().collection('locks').countDocuments()).toBe(0);
  });

  test("refuse a newer release's database", async () => {
    await DatabaseInfo.updateOne({}, { format: STORED_FORMAT + 1 });
    await expect(migrate()).rejects.toThrow(/Run a newer release/);
    await DatabaseInfo.updateOne({}, { format: STORED_FORMAT });
  });
});

describe('production', () => {
  const env = {
    MONGODB_URI: 'mongodb://db/x',
    SERVER_SECRET: 'x'.repeat(32),
    PUBLIC_URL: 'https://example.com/',
  };
  const settingsOf = (variables) => productionSettings(variables, (path) => `contents of ${path}`);

  test('refuses to start without its secret and TLS, and says what is missing', () => {
    expect(() => settingsOf({})).toThrow(/MONGODB_URI[^]*SERVER_SECRET[^]*PUBLIC_URL/);
    expect(() => settingsOf(env)).toThrow(/TLS_CERT_FILE/);
    expect(() => settingsOf({ ...env, TRUSTED_PROXIES: 'loopback', SERVER_SECRET: 'short' })).toThrow(/32/);
    expect(() =>
      settingsOf({ ...env, TRUSTED_PROXIES: 'loopback', PUBLIC_URL: 'http://example.com' }),
    ).toThrow(/https/);
  });

  test('never seeds', () => {
    const settings = settingsOf({ ...env, TLS_CERT_FILE: 'a', TLS_KEY_FILE: 'b', DEMO_PASSWORD: 'demo' });
    expect(settings).toMatchObject({ publicUrl: 'https://example.com', tls: { cert: 'contents of a' } });
    expect(settings.demoPassword).toBeUndefined();
  });

  test('behind a proxy, only requests that it marks as HTTPS are answered', async () => {
    const viaTls = { 'x-forwarded-proto': 'https' };
    await server.restart({ trustedProxies: ['loopback'] });
    expect((await get('/openapi.json')).status).toBe(403);
    expect((await get('/health')).status).toBe(200);
    const answer = await get('/openapi.json', viaTls);
    expect([answer.status, answer.headers.has('strict-transport-security')]).toEqual([200, true]);
    await server.restart({ trustedProxies: ['192.0.2.1'] });
    expect((await get('/openapi.json', viaTls)).status).toBe(403);
  });

  test('a request under way at shutdown is finished', async () => {
    let arrived;
    const underWay = new Promise((resolve) => (arrived = resolve));
    await server.restart({ bcryptCost: 11, clock: () => (arrived(), Date.now()) });
    const signingUp = server.person();
    await underWay;
    await server.restart();
    expect((await server.signIn(await signingUp)).token).toBeTruthy();
  });
});
