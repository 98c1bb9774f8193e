import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES, MINUTE_MS } from '@home-safety/domain';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { database } from '../models/database';
import { idsUnder } from '../models/Photo';
import { refusal } from './circle/support';
import { jpegWithLocation, uploadPhoto } from './support/photos';
import { useServer } from './support/server';

const server = useServer();
const linkOf = async (person, key) => (await person.get(`/media/${key}/link`)).body.url;
const read = (url) => server.client().get(url);
const chunksOf = ({ id }) =>
  database()
    .collection('photoData.chunks')
    .countDocuments({ files_id: idsUnder(id) });

test('a photo comes back upright and small, with no location or other metadata', async () => {
  const ruth = await server.member();
  const sent = await jpegWithLocation(2000, 1500);
  expect((await sharp(sent).metadata()).exif?.includes('SecretCamera')).toBe(true);
  expect((await uploadPhoto(ruth, 'room', sent)).body).toEqual({ key: 'room' });
  const { body, headers } = await read(await linkOf(ruth, 'room'));
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/jpeg', 'no-store']);
  const { width, height, exif, xmp, iptc } = await sharp(body).metadata();
  expect({ width, height, exif, xmp, iptc }).toEqual({ width: 1200, height: 1600 });
});

test('a key is stored once, however often and however fast it is sent', async () => {
  const ruth = await server.member();
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => uploadPhoto(ruth, 'once')));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  await uploadPhoto(ruth, 'once', await jpegWithLocation(10, 10));
  expect(await chunksOf(ruth)).toBe(1);
  expect((await sharp((await read(await linkOf(ruth, 'once'))).body).metadata()).height).toBe(64);
});

test.each([
  ['text', () => Buffer.from('not a picture'), 415, 'not_a_photo'],
  ['an empty file', () => Buffer.alloc(0), 415, 'not_a_photo'],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    'not_a_photo',
  ],
  ['half a JPEG', async () => (await jpegWithLocation(900, 900)).subarray(0, 2500), 415, 'not_a_photo'],
  ['too many bytes', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, 'photo_too_large'],
  ['too many pixels', () => jpegWithLocation(2000, 2000), 413, 'photo_too_large'],
])('%s is refused, and nothing is kept', async (_name, make, status, code) => {
  const ruth = await server.member();
  expect(await uploadPhoto(ruth, 'bad', await make())).toMatchObject({ status, body: { error: { code } } });
  expect(await chunksOf(ruth)).toBe(0);
});

const MULTIPART = 'multipart/form-data; boundary=cut';
const part = (name, text) => `--cut\r\nContent-Disposition: form-data; ${name}\r\n\r\n${text}\r\n`;
const filePart = (field) => part(`name="${field}"; filename="../a.jpg"`, 'text');

test.each([
  ['no boundary', 'multipart/form-data', filePart('photo')],
  ['no end', MULTIPART, filePart('photo')],
  ['a broken header', MULTIPART, '--cut\r\n: \0\r\n\r\n--cut--'],
  ['another field', MULTIPART, `${filePart('picture')}--cut--`],
  ['two files', MULTIPART, `${filePart('photo').repeat(2)}--cut--`],
  ['text for a file', MULTIPART, `${part('name="photo[$ne]"', '1')}--cut--`],
  ['a nameless field', MULTIPART, `${part('name=""', '1')}--cut--`],
  ['a huge index', MULTIPART, `${part('name="a[4294967294]"', '1')}${part('name="a[b]"', '1')}--cut--`],
  ['a deep field', MULTIPART, `${part(`name="a${'[b]'.repeat(4000)}"`, '1')}--cut--`],
])('a form with %s is refused', async (_name, type, text) => {
  const ruth = await server.member();
  expect(refusal(await ruth.post('/media?key=bad', new Blob([text], { type })))).toBe('415 not_a_photo');
});

test('stalled uploads hold up nobody, and leave no file when their phones hang up', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'home-safety-test-'));
  vi.stubEnv('TMPDIR', folder);
  onTestFinished(() => (vi.unstubAllEnvs(), rm(folder, { recursive: true })));
  const ruth = await server.member();
  const headers = { authorization: `Bearer ${ruth.token}`, 'content-type': MULTIPART };
  const stalled = Array.from({ length: 8 }, (_, key) => {
    const upload = request(`${server.url}/media?key=slow${key}`, { method: 'POST', headers });
    upload.write(filePart('photo'));
    return upload;
  });
  const waiting = () => expect.poll(() => readdir(folder, { recursive: true }), { timeout: 30_000 });
  // A folder and a file each.
  await waiting().toHaveLength(2 * stalled.length);
  expect((await uploadPhoto(ruth, 'quick')).status).toBe(200);
  await Promise.all(stalled.map((upload) => once(upload.destroy(), 'error')));
  await waiting().toEqual([]);
  expect(await chunksOf(ruth)).toBe(1);
});

test('a removed photo is gone, and a late repeat of its upload does not bring it back', async () => {
  const ruth = await server.member();
  await uploadPhoto(ruth, 'gone');
  await uploadPhoto(ruth, 'gone.2');
  const link = await linkOf(ruth, 'gone');
  for (let attempt = 0; attempt < 2; attempt += 1)
    expect((await ruth.delete('/media/gone')).status).toBe(200);
  await uploadPhoto(ruth, 'gone');
  expect((await read(link)).status).toBe(404);
  expect(await chunksOf(ruth)).toBe(1);
});

test('a link opens one photo, for ten minutes, while its viewer is signed in', async () => {
  const ruth = await server.member();
  await uploadPhoto(ruth, 'a');
  await uploadPhoto(ruth, 'b');
  const link = await linkOf(ruth, 'a');
  expect((await read(link.replace('/a?', '/b?'))).status).toBe(403);
  expect((await read(`/media/a?pass=${ruth.token}`)).status).toBe(403);
  expect((await server.client(link.split('=')[1]).get('/auth/session')).status).toBe(401);
  server.advance(11 * MINUTE_MS);
  expect((await read(link)).status).toBe(403);

  const fresh = await linkOf(ruth, 'a');
  expect((await read(fresh)).status).toBe(200);
  await ruth.post('/auth/logout');
  expect((await read(fresh)).status).toBe(401);
});

test("another member cannot read, replace or remove someone's photo", async () => {
  const [ruth, other] = [await server.member(), await server.member()];
  await uploadPhoto(ruth, 'mine');
  expect((await other.get(`/media/mine/link?owner=${ruth.id}`)).status).toBe(403);
  expect((await other.get('/media/mine/link')).status).toBe(404);
  await uploadPhoto(other, 'mine');
  await other.delete('/media/mine');
  expect((await read(await linkOf(ruth, 'mine'))).status).toBe(200);
});
