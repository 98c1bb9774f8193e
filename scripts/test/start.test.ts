import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { wellnessEdit, wellnessKind } from '@home-safety/domain';
import { expect, onTestFinished, test } from 'vitest';
import { Account, apiClient } from '../../e2e/support/accounts';
import { freePort } from '../lib/ports';
import { launch, newFolder, succeed } from './support/programs';

async function start(env, script = 'start') {
  const run = launch(['npm', 'run', script], { env: { PORT: '0', ...env } });
  return { ...run, url: await run.ready(), password: await run.printed(/Password: (.+)/) };
}

async function signIn({ url, password }, email = 'new@example.com') {
  return new Account(url, (await apiClient(url).post('/auth/login', { email, password })).data);
}

const checkIn = (account, day) => account.save([wellnessEdit(day, null, { steps: 4000 })]);
const checkInDays = async (account) => (await account.records(wellnessKind)).map(({ values }) => values.date);

/** Answers 404 to everything. */
async function occupiedPort() {
  const server = createServer((_request, response) => response.writeHead(404).end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return server.address().port;
}

test('npm start keeps its data, password and sessions when stopped, killed or moved to another port', async () => {
  const env = { DATA_DIR: await newFolder(), PORT: String(await freePort()) };
  const first = await start(env);
  for (const page of ['/health', '/', '/app/']) expect((await fetch(first.url + page)).status).toBe(200);
  const walter = await signIn(first);
  await checkIn(walter, '2027-01-01');
  await first.signalGroup('SIGINT');

  const afterCtrlC = await start(env);
  expect(afterCtrlC.password).toBe(first.password);
  await checkIn(walter, '2027-01-02');
  afterCtrlC.child.kill('SIGKILL');

  const afterNpmWasKilled = await start(env);
  await checkIn(walter, '2027-01-03');
  await afterNpmWasKilled.signalGroup('SIGKILL');

  const elsewhere = await start({ ...env, PORT: '0', DEMO_PASSWORD: 'chosen by hand' });
  expect(elsewhere.password).toBe('chosen by hand');
  expect(await checkInDays(await signIn(elsewhere))).toEqual(['2027-01-01', '2027-01-02', '2027-01-03']);
});

test('the operator, backup and restore commands reach the data of npm start', async () => {
  const env = { DATA_DIR: await newFolder() };
  const file = path.join(env.DATA_DIR, 'backup.gz');
  const first = await start(env);
  await succeed(['npm', 'run', 'backup', '--', file], { env });
  expect(await succeed(['npm', 'run', 'operator', '--', 'show', 'noplan@example.com'], { env })).toContain(
    'has no plan',
  );
  await checkIn(await signIn(first), '2027-01-01');

  const restore = ['npm', 'run', 'restore', '--', file, '--replace'];
  expect(await launch(restore, { env }).ended).toEqual({
    code: 1,
    output: expect.stringContaining('Another run is using'),
  });
  await first.signalGroup('SIGTERM');
  await succeed(restore, { env });
  expect(await checkInDays(await signIn(await start(env)))).toEqual([]);
});

test('the sandbox seeds its accounts and points the app at the label stand-in', async () => {
  const sandbox = await start({ LABELS_FILE: '' }, 'sandbox');
  expect(await checkInDays(await signIn(sandbox, 'member@example.com'))).not.toEqual([]);
  const page = await (await fetch(`${sandbox.url}/app/`)).text();
  const [, labels] = /name="label-service" content="(http:\/\/127\.0\.0\.1:[^"]+)"/.exec(page);
  const { results } = await (
    await fetch(`${labels}/drug/label.json?search=openfda.brand_name:"sample"`)
  ).json();
  expect(results[0].openfda.brand_name[0]).toMatch(/sample/i);
});

test('a busy port says what to do', async () => {
  const PORT = String(await occupiedPort());
  const { code, output } = await launch(['npm', 'start'], { env: { PORT, DATA_DIR: await newFolder() } })
    .ended;
  expect(code).toBe(1);
  expect(output).toMatch(new RegExp(`Port ${PORT} is in use.*PORT=\\d+ npm start`));
});

test('a missing MongoDB says what was tried and what to do', async () => {
  const empty = await newFolder();
  const mirror = `http://127.0.0.1:${await occupiedPort()}`;
  const noProxy = Object.keys(process.env)
    .filter((name) => /proxy/i.test(name))
    .map((name) => [name, '']);
  const download = { MONGOMS_DOWNLOAD_MIRROR: mirror, MONGOMS_USE_HTTP: '1', ...Object.fromEntries(noProxy) };
  const env = { PORT: '0', DATA_DIR: empty, PATH: empty, XDG_CACHE_HOME: empty, ...download };
  const { code, output } = await launch([process.execPath, 'scripts/run.js', 'start'], { env }).ended;
  expect(code).toBe(1);
  expect(output).toMatch(/MongoDB 8\.0 was not found.*PATH.*conda-forge.*download.*set MONGODB_URI/s);
});

test('a MONGODB_URI that does not answer says what to do', async () => {
  const env = {
    PORT: '0',
    DATA_DIR: await newFolder(),
    MONGODB_URI: `mongodb://127.0.0.1:${await occupiedPort()}`,
  };
  const { code, output } = await launch(['npm', 'start'], { env }).ended;
  expect(code).toBe(1);
  expect(output).toMatch(/cannot be used.*unset MONGODB_URI/s);
});
