import { applyEdit, checkKind, editOf, recordKinds, wellnessEdit } from '@home-safety/domain';
import { sampleRecords } from '@home-safety/domain/src/samples';
import { expect, test } from 'vitest';
import { StoredRecord } from '../models/StoredRecord';
import { PAGE_BYTES, PAGE_RECORDS } from '../services/changes';
import { readRecords, storeEdits, storeRecords } from '../services/records';
import { finishRestore } from '../services/restore';
import { checkRecord, pullAll } from './support/records';
import { useServer } from './support/server';

const server = useServer();

test('a pushed record comes back from its route and from /changes, and only to its owner', async () => {
  const [ruth, other] = [await server.member(), await server.member()];
  const record = checkRecord(1);
  expect((await ruth.post('/checks', { records: [record] })).body).toEqual({ results: [{ stored: true }] });
  for (const path of ['/checks', '/changes']) {
    expect((await pullAll(ruth, path)).records).toEqual([{ kind: 'checks', ...record }]);
    expect((await pullAll(other, path)).records).toEqual([]);
  }
  expect((await pullAll(ruth, '/fixes')).records).toEqual([]);

  await other.post('/checks', { records: [checkRecord(1, { completedAt: 5 }, 9000)] });
  expect((await pullAll(ruth)).records).toEqual([{ kind: 'checks', ...record }]);
});

test('a repeated or older push raises no revision', async () => {
  const ruth = await server.member();
  await ruth.post('/checks', { records: [checkRecord(1, { completedAt: 7 }, 2000)] });
  const { cursor } = await pullAll(ruth);
  const again = await ruth.post('/checks', {
    records: [checkRecord(1, { completedAt: 7 }, 2000), checkRecord(1, { completedAt: 3 }, 1000)],
  });
  expect(again.body.results).toEqual([{ stored: true }, { stored: true }]);
  expect((await ruth.get(`/changes?since=${cursor}`)).body).toEqual({
    records: [],
    cursor,
    more: false,
    restored: false,
  });
});

test('a bad record is refused by itself, with a message', async () => {
  const ruth = await server.member();
  const { body } = await ruth.post('/checks', {
    records: [checkRecord(1), { id: 'x' }, null, checkRecord(2)],
  });
  expect(body.results.map((result) => result.stored)).toEqual([true, false, false, true]);
  expect(body.results[1].message).toMatch(/couldn't be read/);
  expect((await pullAll(ruth)).records).toHaveLength(2);
});

test("a phone cannot write a wearable's record, and the server can", async () => {
  const ruth = await server.member();
  const edit = wellnessEdit('2027-01-06', 'oura', { steps: 1234 });
  const records = [applyEdit(undefined, edit, { now: 1, deviceId: 'phone' })];
  expect((await ruth.post('/wellness', { records })).body.results[0].stored).toBe(false);
  await storeEdits(ruth.id, [edit], server.now());
  expect(await readRecords(ruth.id, edit.kind, { idPrefix: '2027-01' })).toHaveLength(1);
  expect(await readRecords(ruth.id, edit.kind, { idPrefix: '2027-02' })).toEqual([]);
});

test('a reader misses nothing while several devices write at once', async () => {
  const ruth = await server.member();
  const seen = new Set();
  let cursor;
  let writing = true;
  const read = async () => {
    const page = await pullAll(ruth, '/changes', cursor);
    cursor = page.cursor;
    for (const { id } of page.records) seen.add(id);
  };
  const reader = (async () => {
    while (writing) await read();
  })();
  await Promise.all(
    [0, 1, 2, 3].map(async (device) => {
      for (let n = 1; n <= 10; n += 1)
        expect((await ruth.post('/checks', { records: [checkRecord(device * 10 + n)] })).status).toBe(200);
    }),
  ).finally(() => (writing = false));
  await reader;
  await read();
  expect(seen.size).toBe(40);
});

test('a history of every kind is paged by count, and arrives whole', async () => {
  const ruth = await server.member();
  const history = sampleRecords({ now: server.now(), days: 200, seed: 2 });
  for (const [kind, records] of history) await storeRecords(ruth.id, kind, records);
  const total = [...history.values()].flat().length;
  expect(total).toBeGreaterThan(PAGE_RECORDS);
  expect((await ruth.get('/changes')).body.records).toHaveLength(PAGE_RECORDS);
  expect((await pullAll(ruth)).records).toHaveLength(total);
  for (const kind of recordKinds)
    expect((await pullAll(ruth, `/${kind.name}`)).records).toEqual(
      (history.get(kind) ?? []).map((record) => ({ kind: kind.name, ...record })),
    );
});

test('large records are paged by bytes', async () => {
  const ruth = await server.member();
  const large = (n) => ({ id: `large${n}`, values: { text: 'x'.repeat(PAGE_BYTES * 0.4) }, stamps: {} });
  await storeRecords(ruth.id, checkKind, [1, 2, 3, 4, 5].map(large));
  expect((await ruth.get('/changes')).body).toMatchObject({ records: { length: 2 }, more: true });
  expect((await pullAll(ruth)).records).toHaveLength(5);
});

test('a cursor from before a restore starts over and says so', async () => {
  const ruth = await server.member();
  await storeEdits(ruth.id, [editOf(checkKind, checkRecord(1).id, { set: checkRecord(1).values })], 5);
  const { cursor } = await pullAll(ruth);
  await finishRestore(server.now());
  const { body } = await ruth.get(`/changes?since=${cursor}`);
  expect(body).toMatchObject({ restored: true, records: { length: 1 } });
  expect((await ruth.get(`/changes?since=${body.cursor}`)).body.restored).toBe(false);
  expect(await StoredRecord.countDocuments({ owner: ruth.id })).toBe(1);
});
