import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { MongoClient } from 'mongodb';
import { expect, test } from 'vitest';
import { startLastingMongo } from '../mongo';
import { newFolder } from './support/programs';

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
