import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import axios from 'axios';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROOT } from '../lib/places';
import { startThrowAwayMongo, withDatabase } from '../mongo';
import { launch, newFolder, succeed } from './support/programs';

const FORM = { displayName: 'Ruth', email: 'ruth@example.com', password: 'a long sample password' };

let mongo;
beforeAll(async () => void (mongo = await startThrowAwayMongo()));
afterAll(() => mongo.stop());

/** Installs the package into an empty folder, with a certificate and the settings in `.env`. */
async function deploy(source, database) {
  const cwd = await newFolder();
  await writeFile(path.join(cwd, 'package.json'), '{}');
  await succeed(['npm', 'install', '--prefer-offline', '--no-audit', source], { cwd });
  const certificate =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem -subj /CN=test';
  await succeed(['openssl', ...certificate.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], { cwd });
  const settings = {
    MONGODB_URI: withDatabase(mongo.uri, database),
    SERVER_SECRET: 'a secret that only this test ever uses',
    PUBLIC_URL: 'https://127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
    TLS_CERT_FILE: 'cert.pem',
    TLS_KEY_FILE: 'key.pem',
  };
  const command = (name, ...args) => [path.join(cwd, 'node_modules', '.bin', `home-safety-${name}`), ...args];
  const agent = new https.Agent({ ca: await readFile(path.join(cwd, 'cert.pem')) });
  return {
    agent,
    startUnset: () => launch(command('server'), { cwd }).ended,
    run: async (...words) => (await succeed(command(...words), { cwd })).trim(),
    async start() {
      await writeFile(
        path.join(cwd, '.env'),
        Object.entries(settings)
          .map((pair) => pair.join('='))
          .join('\n'),
      );
      const server = launch(command('server'), { cwd });
      const url = await server.ready();
      return {
        ...server,
        url,
        api: axios.create({ baseURL: url, httpsAgent: agent, proxy: false, validateStatus: null }),
      };
    },
  };
}

/** Tells the server twice to stop while a sign-in is half sent, and gives the reply that it still makes. */
async function signInDuringShutdown(server, agent) {
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = https.request(`${server.url}/auth/login`, { method: 'POST', agent, headers });
  await once(request, 'continue');
  server.child.kill('SIGTERM');
  await expect.poll(() => server.api.get('/health').catch(() => 'closed'), { timeout: 9000 }).toBe('closed');
  server.child.kill('SIGTERM');
  const [reply] = await once(
    request.end(JSON.stringify({ email: FORM.email, password: FORM.password })),
    'response',
  );
  return JSON.parse(await text(reply));
}

test('the packed archive serves over TLS, stops cleanly, and backs up and restores', async () => {
  const folder = await newFolder();
  const [archive] = /\S+\.tgz/.exec(await succeed(['npm', 'pack', '--pack-destination', folder]));
  const site = await deploy(path.join(folder, archive), 'archive');
  expect(await site.startUnset()).toEqual({ code: 1, output: expect.stringContaining('SERVER_SECRET') });

  const server = await site.start();
  const { api } = server;
  expect((await api.get('/', { headers: { Accept: 'text/html' } })).data).toContain('<div id="root">');
  expect((await api.get('/health')).headers['strict-transport-security']).toContain('max-age');
  const headers = { Authorization: `Bearer ${(await api.post('/auth/sign-up', FORM)).data.token}` };
  expect((await api.post('/account/local-plan-code', {}, { headers })).status).toBe(404);
  expect(await site.run('operator', 'show', 'member@example.com').catch(String)).toContain('No account');
  await api.post('/account/plan', { code: await site.run('operator', 'plan-code') }, { headers });
  const jpeg = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append('photo', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
  expect((await api.post('/media?key=bathroom-photo', form, { headers })).status).toBe(200);
  await site.run('backup', 'backup.gz');

  expect(await signInDuringShutdown(server, site.agent)).toMatchObject({ planActive: true });
  expect((await server.ended).code).toBe(0);

  await site.run('restore', 'backup.gz', '--replace');
  const restored = (await site.start()).api;
  const link = (await restored.get('/media/bathroom-photo/link', { headers })).data;
  const picture = (await restored.get(link.url, { responseType: 'arraybuffer' })).data;
  expect(await sharp(picture).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
});

test('an install from a git URL builds itself and serves', async () => {
  // A new repository of the files as they are now, so that uncommitted changes are tested too.
  const repository = await newFolder();
  const git = ['git', `--git-dir=${repository}`, `--work-tree=${ROOT}`];
  await succeed(['git', 'init', '--bare', repository]);
  await succeed([...git, 'add', '--all']);
  await succeed([
    ...git,
    '-c',
    'user.name=Test',
    '-c',
    'user.email=test@example.com',
    'commit',
    '--no-gpg-sign',
    '-qm',
    'Test',
  ]);

  const { api } = await (await deploy(`git+file://${repository}`, 'git')).start();
  expect((await api.get('/', { headers: { Accept: 'text/html' } })).data).toContain('<div id="root">');
  expect((await api.post('/auth/sign-up', FORM)).data).toMatchObject({ planActive: false });
});
