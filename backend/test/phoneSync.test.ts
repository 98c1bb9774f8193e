import { checkKind, editOf, roomKind } from '@home-safety/domain';
import { sampleRecords } from '@home-safety/domain/src/samples';
import { describe, expect, it } from 'vitest';
import { createAccountApi } from '../../mobile/src/api/client';
import { SimulatedPhone } from '../../scripts/faults/simulatedPhone';
import { RevisionCounter } from '../models/RevisionCounter';
import { StoredRecord } from '../models/StoredRecord';
import { storeRecords } from '../services/records';
import { finishRestore } from '../services/restore';
import { useServer } from './support/server';

const server = useServer();

async function phoneOf({ token }, deviceId = 'phone') {
  const api = createAccountApi(server.url, { readToken: async () => token, onSessionEnd: () => undefined });
  const phone = new SimulatedPhone(deviceId, api);
  await phone.launch();
  return Object.assign(phone, { api });
}

const ROOM = { type: 'bathroom', label: null, addedAt: 1, hidden: false };
const room = (set, id = 'bathroom') => editOf(roomKind, id, { fallback: ROOM, set });
const oldCheck = (set) =>
  editOf(checkKind, '2020-03-01.bathroom.1', {
    fallback: { roomId: 'bathroom', startedAt: 1, completedAt: null, photoKey: null },
    set,
  });
const roomsOf = async (member) => (await member.get('/rooms')).body.records.map(({ values }) => values);

/** Runs `work` once, after the server has answered a push and before the phone hears. */
function onNextPushReply(phone, work) {
  const hook = phone.api.interceptors.response.use(async (reply) => {
    if (reply.config.method !== 'post') return reply;
    phone.api.interceptors.response.eject(hook);
    await work();
    return reply;
  });
}

describe("the phone's records, against the real server", () => {
  it('makes no duplicate when a reply is lost after the server stored the change', async () => {
    const ruth = await server.member();
    const phone = await phoneOf(ruth);
    await phone.save(room({ label: 'Upstairs' }));
    onNextPushReply(phone, () => Promise.reject(new Error('lost')));
    await expect(phone.sync()).rejects.toThrow('lost');
    expect(phone.state.records.outbox.size).toBe(1);

    await phone.launch();
    await phone.sync();
    expect(phone.state.records.outbox.size).toBe(0);
    expect(await roomsOf(ruth)).toEqual([{ ...ROOM, label: 'Upstairs' }]);
    expect((await RevisionCounter.findById(ruth.id)).revision).toBe(1);
  });

  it('keeps an edit made while the earlier version was on its way', async () => {
    const ruth = await server.member();
    const phone = await phoneOf(ruth);
    await phone.save(room({ label: 'First' }));
    onNextPushReply(phone, () => phone.save(room({ label: 'Second' })));
    await phone.sync();
    expect(phone.state.records.outbox.size).toBe(1);
    await phone.sync();
    expect(await roomsOf(ruth)).toEqual([{ ...ROOM, label: 'Second' }]);
  });

  it('brings two devices that edited offline to the same records', async () => {
    const ruth = await server.member();
    const [phone, tablet] = [await phoneOf(ruth), await phoneOf(await server.signIn(ruth), 'tablet')];
    tablet.clockErrorMs = -7 * 86_400_000;
    await phone.save(room({ label: 'Today' }));
    await tablet.save(room({ label: 'Last week', hidden: true }));
    for (const device of [phone, tablet, phone]) await device.sync();
    expect(await phone.copy()).toEqual(await tablet.copy());
    expect(await roomsOf(ruth)).toEqual([{ ...ROOM, label: 'Today', hidden: true }]);
  });

  it('keeps a refused record, with the reason, and sends the others', async () => {
    const ruth = await server.member();
    const phone = await phoneOf(ruth);
    await phone.save(room({ label: 'Refused' }), room({ label: 'Fine' }, 'bathroom-2'));
    const key = 'account/member/outbox/rooms/bathroom';
    phone.disk.values.set(key, phone.disk.values.get(key).replace('"hidden":false', '"hidden":"no"'));
    await phone.launch();
    await phone.sync();
    await phone.launch();
    expect([...phone.state.records.outbox.values()]).toMatchObject([
      { record: { id: 'bathroom' }, refusal: expect.stringContaining("couldn't be read") },
    ]);
    expect(await roomsOf(ruth)).toEqual([{ ...ROOM, label: 'Fine' }]);
  });

  it('holds the outbox while the plan has lapsed', async () => {
    const ruth = await server.member();
    const phone = await phoneOf(ruth);
    await phone.sync();
    await phone.save(room({ label: 'Waiting' }));
    await server.endPlan(ruth);
    await expect(phone.sync()).rejects.toThrow('401');
    expect([...phone.state.records.outbox.values()].map(({ refusal }) => refusal)).toEqual([undefined]);
  });

  it('says so when the phone is full, shows nothing as saved, and loses nothing', async () => {
    const phone = await phoneOf(await server.member());
    await phone.save(room({ label: 'Before' }));
    const before = await phone.copy();
    phone.disk.isFull = true;
    expect(await phone.save(room({ label: 'After' }))).toBe(false);
    expect(phone.state.trouble).toBe('saveFailed');
    await expect(phone.sync()).rejects.toThrow();
    await phone.launch();
    expect(await phone.copy()).toEqual(before);

    phone.disk.isFull = false;
    await phone.sync();
    expect(phone.state.records.outbox.size).toBe(0);
  });

  it('writes nothing after a failed read, at launch or of an old shelf', async () => {
    const phone = await phoneOf(await server.member());
    await phone.save(oldCheck({ completedAt: 5 }));
    await phone.sync();
    await phone.launch();
    const before = new Map(phone.disk.values);
    phone.disk.failsToRead = true;
    expect(await phone.save(oldCheck({ photoKey: 'p' }))).toBe(false);
    await expect(phone.launch()).rejects.toThrow();
    expect(phone.disk.values).toEqual(before);
  });

  it.each(['[{"id":', 'null', '{}', '[5]'])(
    'sets a damaged shelf aside (%s) and pulls it again',
    async (text) => {
      const phone = await phoneOf(await server.member());
      await phone.save(room({ label: 'Sent' }), oldCheck({ completedAt: 5 }));
      await phone.sync();
      await phone.save(room({ label: 'Unsent' }, 'bathroom-2'));
      const before = await phone.copy();
      phone.disk.values.set('account/member/shelf/rooms/all', text);

      await phone.launch();
      expect(phone.state.trouble).toBe('damaged');
      await phone.sync();
      expect(await phone.copy()).toEqual(before);
      expect(phone.disk.values.get('account/member/shelf/rooms/all#damaged')).toBe(text);
    },
  );

  it('sends again what a restored server lost, and takes what came after', async () => {
    const ruth = await server.member();
    const [phone, tablet] = [await phoneOf(ruth), await phoneOf(ruth, 'tablet')];
    await phone.save(room({ label: 'Backed up' }));
    await phone.sync();
    const backup = await StoredRecord.find({ owner: ruth.id }).lean();
    await phone.save(room({ label: 'Lost' }), oldCheck({ completedAt: 5 }));
    await phone.sync();

    await StoredRecord.deleteMany({ owner: ruth.id });
    await StoredRecord.insertMany(backup);
    await RevisionCounter.updateOne({ _id: ruth.id }, { revision: 1 });
    await finishRestore(server.now());
    await tablet.save(room({ label: 'New' }, 'bathroom-2'));
    await phone.launch();
    for (const device of [tablet, phone, tablet]) await device.sync();

    expect(await tablet.copy()).toEqual(await phone.copy());
    expect((await tablet.copy()).size).toBe(3);
    expect((await roomsOf(ruth)).map(({ label }) => label).sort()).toEqual(['Lost', 'New']);
  });

  it('holds five years with no stored value over 1 MB, and reads few of them at launch', async () => {
    const ruth = await server.member();
    const history = sampleRecords({ now: Date.now(), days: 1826, seed: 3 });
    for (const [kind, records] of history) await storeRecords(ruth.id, kind, records);
    const phone = await phoneOf(ruth);
    await phone.sync();
    await phone.launch();

    const shelves = Object.values(phone.state.records.shelves).flatMap((kind) => [...kind.values()]);
    const atLaunch = shelves.reduce((sum, shelf) => sum + (shelf?.size ?? 0), 0);
    const total = [...history.values()].flat().length;
    expect(atLaunch).toBeLessThan(total / 20);
    expect((await phone.copy()).size).toBe(total);
    expect(Math.max(...[...phone.disk.values.values()].map((text) => text.length))).toBeLessThan(1_000_000);
  });
});
