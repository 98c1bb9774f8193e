import { HOUR_MS, MINUTE_MS, WEARABLE_BRANDS } from '@home-safety/domain';
import { describe, expect, it } from 'vitest';
import { wearableJobs } from '../../jobs/wearableSync';
import { WearableLink } from '../../models/WearableLink';
import { providerFor } from '../../services/wearableProviders';
import { syncNextLink } from '../../services/wearableSync';
import { openTokens } from '../../wearables/sealedTokens';
import { FITBIT_SCOPES } from '../../wearables/settings';
import { pullAll } from '../support/records';
import { rowsOf, useWearables } from './support';

const { server, brands, connect, linkOf, syncAfter } = useWearables();

const REFRESH = /"grant_type":"refresh_token"/;
const LATER_PAGE = /pageToken|next_token|offset/;
const DATA_CALL = /dataTypes|usercollection|getmeas|getactivity|getsummary/;

async function connected(brand) {
  const ruth = await server.member();
  await connect(ruth, brand);
  return ruth;
}

function counted(brand, when) {
  const calls = [];
  brands[brand].interruptions.push({ when, meanwhile: async () => calls.push(when) });
  return calls;
}

describe.each(WEARABLE_BRANDS)('%s', (brand) => {
  it('refreshes once when many servers sync at once, time after time', async () => {
    const ruth = await connected(brand);
    const refreshes = counted(brand, REFRESH);
    for (const round of [1, 2, 3]) {
      brands[brand].authority.expireAccessTokens();
      server.advance(2 * HOUR_MS);
      const synced = await Promise.all(Array.from({ length: 6 }, () => syncNextLink(server.context)));
      expect(synced.filter(Boolean)).toHaveLength(1);
      expect(refreshes).toHaveLength(round);
      expect(await linkOf(ruth, brand)).toMatchObject({ status: 'connected', trouble: null });
    }
  });

  it('erases nothing when a sync fails, and catches up later', async () => {
    const ruth = await connected(brand);
    const [rows, { lastSyncAt }] = [await rowsOf(ruth), await linkOf(ruth, brand)];
    brands[brand].pageSize = 2;
    for (const interruption of [
      { when: LATER_PAGE, reply: { status: 503 } },
      { when: DATA_CALL, reply: { status: 200, body: '<html>Down for repairs</html>' } },
      { when: DATA_CALL, reply: { status: 429 } },
    ]) {
      brands[brand].interruptions = [interruption];
      expect(await syncAfter()).toBe(true);
      expect(await rowsOf(ruth)).toEqual(rows);
      expect(await linkOf(ruth, brand)).toMatchObject({
        status: 'connected',
        trouble: 'unreachable',
        lastSyncAt,
      });
    }
    brands[brand].interruptions = [];
    await syncAfter();
    expect(await linkOf(ruth, brand)).toMatchObject({ trouble: null });
  });

  it('expires only when the refresh token is rejected, and can be reconnected', async () => {
    const ruth = await connected(brand);
    const rows = await rowsOf(ruth);
    brands[brand].authority.expireAccessTokens();
    const own = server.context.settings.wearables[brand];
    const { clientSecret } = own;
    own.clientSecret = 'mistyped';
    await syncAfter();
    own.clientSecret = clientSecret;
    brands[brand].interruptions = [{ when: REFRESH, reply: { status: 500 } }];
    await syncAfter();
    expect(await linkOf(ruth, brand)).toMatchObject({ status: 'connected', trouble: 'unreachable' });

    brands[brand].interruptions = [];
    brands[brand].authority.grants.clear();
    await syncAfter();
    expect(await linkOf(ruth, brand)).toMatchObject({ status: 'expired' });
    expect(await syncAfter()).toBe(false);
    expect(await rowsOf(ruth)).toEqual(rows);
    await connect(ruth, brand);
    expect(await linkOf(ruth, brand)).toMatchObject({ status: 'connected', trouble: null });
  });
});

it('keeps a rotated token when the calls after it fail', async () => {
  const ruth = await connected('oura');
  brands.oura.interruptions = [{ when: DATA_CALL, reply: { status: 401 } }];
  const refreshes = counted('oura', REFRESH);
  await syncAfter();
  expect(refreshes).toHaveLength(1);
  brands.oura.interruptions = [];
  brands.oura.authority.expireAccessTokens();
  await syncAfter();
  expect(await linkOf(ruth, 'oura')).toMatchObject({ status: 'connected', trouble: null });
});

it('lets another server take over a stalled sync, which then spends no token', async () => {
  const ruth = await connected('oura');
  brands.oura.authority.expireAccessTokens();
  let refreshes;
  async function takeOver() {
    brands.oura.interruptions = [];
    refreshes = counted('oura', REFRESH);
    await syncAfter(0.25);
  }
  brands.oura.interruptions = [{ when: DATA_CALL, meanwhile: takeOver }];
  await syncAfter();
  expect(refreshes).toHaveLength(1);
  expect(await linkOf(ruth, 'oura')).toMatchObject({ status: 'connected', trouble: null });
});

it('follows edits and deletions at the brand, and sends phones only what changed', async () => {
  const ruth = await connected('oura');
  const { cursor } = await pullAll(ruth);
  const deleted = brands.oura.records.daily_activity.pop();
  const edited = Object.assign(brands.oura.records.daily_activity.at(-1), { steps: 11 });
  await syncAfter();
  expect((await pullAll(ruth, '/changes', cursor)).records.map(({ values }) => values)).toMatchObject([
    { date: edited.day, steps: 11 },
    { date: deleted.day, steps: null, sleepMinutes: expect.any(Number) },
  ]);
});

it.each([
  ['fitbit', FITBIT_SCOPES.sleep, ['date', 'sleepMinutes']],
  ['withings', 'user.metrics', ['date', 'weightKg', 'systolic', 'diastolic']],
])('reads from %s only what the member agreed to', async (brand, scope, fields) => {
  brands[brand].authority.grantedScope = scope;
  const ruth = await connected(brand);
  expect(Object.keys((await rowsOf(ruth))[0])).toEqual(fields);
  expect(await linkOf(ruth, brand)).toMatchObject({ status: 'connected', trouble: null });
});

it.each([
  ['oura', { status: 429, headers: { 'Retry-After': '1800' } }],
  ['withings', { status: 200, body: { status: 601, body: { wait_seconds: 1800 } } }],
])('waits as long as %s asks', async (brand, reply) => {
  await connected(brand);
  brands[brand].interruptions = [{ when: DATA_CALL, reply }];
  await syncAfter();
  expect(await syncAfter(0.4)).toBe(false);
  expect(await syncAfter(0.2)).toBe(true);
});

it('keeps the tokens when a membership lapses', async () => {
  const ruth = await connected('oura');
  brands.oura.interruptions = [{ when: DATA_CALL, reply: { status: 403 } }];
  await syncAfter();
  expect(await linkOf(ruth, 'oura')).toMatchObject({ status: 'connected', trouble: 'refused' });
  brands.oura.interruptions = [];
  await syncAfter();
  expect(await linkOf(ruth, 'oura')).toMatchObject({ trouble: null });
});

it('stops when Withings’ pages do not advance', async () => {
  const ruth = await connected('withings');
  const body = { status: 0, body: { more: true, offset: 5, series: [] } };
  brands.withings.interruptions = [{ when: /getsummary/, reply: { status: 200, body } }];
  await syncAfter();
  expect(await linkOf(ruth, 'withings')).toMatchObject({ trouble: 'unreachable' });
  expect((await rowsOf(ruth)).at(-1).sleepMinutes).toBeGreaterThan(0);
});

it('shares Withings’ calls a minute between servers', async () => {
  await connected('withings');
  const link = await WearableLink.findOne().lean();
  const tokens = openTokens(link.tokens, link._id, server.context.keys.providerTokens);
  const nextMinute = server.now() + 2 * MINUTE_MS;
  const context = {
    ...server.context,
    settings: { ...server.context.settings, rateLimitScale: 1, clock: () => nextMinute },
  };
  const calls = counted('withings', DATA_CALL);
  const day = { first: '2027-01-04', last: '2027-01-04' };
  await Promise.allSettled(
    Array.from({ length: 130 }, () => providerFor('withings', context).readers[1](tokens, day)),
  );
  expect(calls).toHaveLength(100);
});

it('the job syncs every link that is due, except where the plan has lapsed', async () => {
  const [ruth, lapsed] = [await connected('oura'), await connected('oura')];
  await connect(ruth, 'fitbit');
  await server.endPlan(lapsed);
  const before = server.now();
  server.advance(2 * HOUR_MS);
  await wearableJobs[0].run({
    context: server.context,
    keepLock: async () => {},
    stopping: new AbortController().signal,
  });
  const synced = await WearableLink.find({ lastSyncAt: { $gt: before } }).lean();
  expect(synced.map((link) => link.owner)).toEqual([ruth.id, ruth.id]);
});
