import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MongoClient } from 'mongodb';
import { expect, onTestFinished, test } from 'vitest';
import { startLastingMongo } from '../mongo';

async function newFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'home-safety-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

async function withNotes(uri, use) {
  const client = new MongoClient(uri);
  try {
    return await use(client.db().collection('notes'));
  } finally {
    await client.close();
  }
}

test('stored data opens again when its port has been taken', async () => {
  const folder = await newFolder();
  const first = await startLastingMongo(folder);
  await withNotes(first.uri, (notes) => notes.insertOne({ text: 'kept' }));
  await first.stop();

  const squatter = createServer((socket) => socket.destroy()).listen(
    Number(new URL(first.uri).port),
    '127.0.0.1',
  );
  await once(squatter, 'listening');
  const second = await startLastingMongo(folder);
  squatter.close();
  const found = await withNotes(second.uri, (notes) => notes.findOne());
  await second.stop();

  expect(second.uri).not.toBe(first.uri);
  expect(found.text).toBe('kept');
});

test("another version's files are refused with advice", async () => {
  const folder = await newFolder();
  await writeFile(path.join(folder, 'server.json'), JSON.stringify({ series: '8.3', port: 1 }));
  await expect(startLastingMongo(folder)).rejects.toThrow(/written by MongoDB 8\.3.*DATA_DIR/);
});
