import {
  applyEdit,
  dayOf,
  DEVICE_RETURN_URL,
  HOUR_MS,
  WEARABLE_BRANDS,
  wellnessEdit,
  wellnessKind,
} from '@home-safety/domain';
import { describe, expect, it } from 'vitest';
import { ConsentRequest } from '../../models/ConsentRequest';
import { WearableLink } from '../../models/WearableLink';
import { readRecords } from '../../services/records';
import { finishRestore } from '../../services/restore';
import { openTokens } from '../../wearables/sealedTokens';
import { rowsOf, useWearables } from './support';

const { server, brands, connect, consent, linkOf, settings, syncAfter } = useWearables();
const googleError = (status, reason) => ({
  status,
  body: { error: { code: status, details: [{ reason }] } },
});

describe.each(WEARABLE_BRANDS)('%s', (brand) => {
  it('connects, brings 90 days, and keeps them after disconnecting', async () => {
    const ruth = await server.member();
    expect(await linkOf(ruth, brand)).toMatchObject({ available: true, status: 'revoked', lastSyncAt: null });
    await connect(ruth, brand);
    expect(await linkOf(ruth, brand)).toMatchObject({ status: 'connected', trouble: null });
    const rows = await rowsOf(ruth);
    expect(rows.length).toBeGreaterThanOrEqual(80);
    expect(rows.every((row) => row.steps > 0 && row.sleepMinutes > 0)).toBe(true);
    expect(await rowsOf(await server.member('Other'))).toEqual([]);

    await ruth.delete(`/devices/${brand}`);
    expect(brands[brand].authority.grants.size).toBe(0);
    expect(await WearableLink.countDocuments()).toBe(0);
    expect(await rowsOf(ruth)).toEqual(rows);
  });

  it('drops its tokens even when revoking fails', async () => {
    const ruth = await server.member();
    await connect(ruth, brand);
    brands[brand].interruptions = [{ when: /revoke/, reply: { status: 500 } }];
    expect((await ruth.delete(`/devices/${brand}`)).status).toBe(200);
    expect(await WearableLink.countDocuments()).toBe(0);
  });

  it('answers HEAD on its callback with 200', async () => {
    const reply = await fetch(`${server.url}/devices/${brand}/callback`, { method: 'HEAD' });
    expect(reply.status).toBe(200);
  });
});

it('keeps tokens and codes out of the database and the logs', async () => {
  const ruth = await server.member();
  const { params } = await consent(ruth, 'oura');
  await connect(ruth, 'oura');
  const link = await WearableLink.findOne().lean();
  const key = server.context.keys.providerTokens;
  expect(openTokens(link.tokens, link._id, key).refreshToken).toContain('sample-refresh');
  expect(() => openTokens(link.tokens, 'another link', key)).toThrow();
  const kept = JSON.stringify([link, atob(link.tokens), await ConsentRequest.find().lean(), server.logs]);
  for (const secret of ['sample-access', 'sample-refresh', params.code, params.state])
    expect(kept).not.toContain(secret);
});

it('exchanges a code once, however often the browser or the app repeats it', async () => {
  const ruth = await server.member();
  const { callback, back, params } = await consent(ruth, 'oura');
  expect(back.href.startsWith(DEVICE_RETURN_URL)).toBe(true);
  expect((await server.client().get(callback)).headers.get('location')).toBe(back.href);
  let exchanges = 0;
  brands.oura.interruptions = [{ when: /authorization_code/, meanwhile: async () => exchanges++ }];
  const replies = await Promise.all([1, 2, 3].map(() => ruth.post('/devices/oura/connection', params)));
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409, 409]);
  expect(exchanges).toBe(1);
  await expect.poll(async () => (await linkOf(ruth, 'oura')).lastSyncAt, { timeout: 15_000 }).not.toBeNull();
});

it('refuses a consent that is another member’s, another brand’s or too old', async () => {
  const ruth = await server.member();
  const { params, callback } = await consent(ruth, 'oura');
  expect((await (await server.member('Other')).post('/devices/oura/connection', params)).status).toBe(409);
  expect((await ruth.post('/devices/fitbit/connection', params)).status).toBe(409);
  server.advance(HOUR_MS);
  expect((await ruth.post('/devices/oura/connection', params)).body.error.code).toBe('consent_expired');
  expect(String((await server.client().get(callback)).body)).toContain('expired');
  expect(await WearableLink.countDocuments()).toBe(0);
});

it('returns to the app with no code when the member says no', async () => {
  const { params } = await consent(await server.member(), 'withings', 'deny');
  expect(Object.keys(params)).toEqual(['state']);
});

it('returns only to our own app', async () => {
  const ruth = await server.member();
  const begin = async (returnUrl) => (await ruth.post('/devices/oura/authorization', { returnUrl })).status;
  expect(await begin(`${server.url}/app/index.html`)).toBe(200);
  for (const elsewhere of ['https://example.com/', 'otherapp://devices', 'devices'])
    expect(await begin(elsewhere)).toBe(400);
});

it.each([
  ['fitbit', /identity/, googleError(400, 'ACCOUNT_NOT_LINKED'), 'device_no_profile'],
  ['oura', /daily_activity/, { status: 403, body: { detail: 'Membership has lapsed' } }, 'device_refused'],
  ['withings', /requesttoken/, { status: 200, body: { status: 503, body: {} } }, 'device_not_connected'],
])('does not call %s connected when it cannot be read', async (brand, when, reply, code) => {
  brands[brand].interruptions = [{ when, reply }];
  expect((await connect(await server.member(), brand)).body.error.code).toBe(code);
  expect(await WearableLink.countDocuments()).toBe(0);
});

it('refuses a wearable entry that a phone sends', async () => {
  const record = applyEdit(undefined, wellnessEdit('2027-01-06', 'oura', { steps: 1 }), {
    now: 1,
    deviceId: 'phone',
  });
  const reply = await (await server.member()).post('/wellness', { records: [record] });
  expect(reply.body.results[0].stored).toBe(false);
});

it('removes links and wearable data as soon as deletion is requested, even during a sync', async () => {
  const ruth = await server.member();
  const checkIn = applyEdit(undefined, wellnessEdit(dayOf(Date.now()), null, { mood: 3 }), {
    now: 1,
    deviceId: 'phone',
  });
  await ruth.post('/wellness', { records: [checkIn] });
  await connect(ruth, 'oura');
  await consent(ruth, 'fitbit');
  brands.oura.interruptions = [
    { when: /usercollection\/sleep/, meanwhile: () => ruth.post('/account/deletion') },
  ];
  await syncAfter();
  expect(await readRecords(ruth.id, wellnessKind)).toEqual([checkIn]);
  expect(await WearableLink.countDocuments()).toBe(0);
  expect(await ConsentRequest.countDocuments({ owner: ruth.id })).toBe(0);
  expect(brands.oura.authority.grants.size).toBe(0);
});

it('does not bring back a disconnected device with a backup', async () => {
  const ruth = await server.member();
  await connect(ruth, 'oura');
  await connect(ruth, 'fitbit');
  const backedUp = await WearableLink.findOne({ provider: 'oura' }).lean();
  await ruth.delete('/devices/oura');
  await WearableLink.create(backedUp);
  await finishRestore(server.now());
  expect(await WearableLink.distinct('provider')).toEqual(['fitbit']);
});

it('says that a brand without credentials is not set up', async () => {
  await server.restart({ wearables: { oura: settings().oura } });
  const ruth = await server.member();
  expect((await ruth.get('/devices')).body.devices.map((link) => link.available)).toEqual([
    false,
    true,
    false,
  ]);
  const reply = await ruth.post('/devices/fitbit/authorization', { returnUrl: DEVICE_RETURN_URL });
  expect(reply.body.error.code).toBe('device_not_set_up');
});
