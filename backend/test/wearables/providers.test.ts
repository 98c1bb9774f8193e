import { DAY_MS, WEARABLE_BRANDS } from '@home-safety/domain';
import { describe, expect, it } from 'vitest';
import { providerFor } from '../../services/wearableProviders';
import { WearableLink } from '../../models/WearableLink';
import { readingEdits, syncRange } from '../../wearables/readings';
import { openTokens } from '../../wearables/sealedTokens';
import { readWearableSettings } from '../../wearables/settings';
import { withingsSignature } from '../../wearables/withingsCalls';
import { EXAMPLES, googleSleep, googleSteps, ouraSleep, withingsGroup, withingsSleep } from './examples';
import { useWearables } from './support';

const { server, brands, connect } = useWearables();
const RANGE = { first: '2027-01-03', last: '2027-01-05' };

async function rowsFrom(brand, records, pageSize = 25) {
  await connect(await server.member(), brand);
  Object.assign(brands[brand], { records, pageSize });
  const link = await WearableLink.findOne().lean();
  const tokens = openTokens(link.tokens, link._id, server.context.keys.providerTokens);
  const read = await Promise.all(
    providerFor(brand, server.context).readers.map((each) => each(tokens, RANGE)),
  );
  return readingEdits(brand, RANGE, Object.assign({}, ...read), new Set()).map(
    ({ id, set: { pressure, ...rest } }) => ({
      date: id.slice(0, 10),
      ...Object.fromEntries(Object.entries(rest).filter(([, value]) => value !== null)),
      ...pressure,
    }),
  );
}

describe.each(WEARABLE_BRANDS)('%s', (brand) => {
  it.each([25, 1])('gives the example’s rows in pages of %d', async (pageSize) => {
    expect(await rowsFrom(brand, EXAMPLES[brand].records, pageSize)).toEqual(EXAMPLES[brand].rows);
  });
});

it('reads Google’s empty replies, empty pages and missing values', async () => {
  brands.fitbit.interruptions = [
    { when: /sleep\/(?!.*pageToken)/, reply: { status: 200, body: { nextPageToken: '0' } } },
  ];
  const sleep = [
    googleSleep('2027-01-05T01:00:00Z', '2027-01-05T02:00:00Z', '50'),
    googleSleep('2027-01-05T09:00:00Z', '2027-01-05T10:00:00Z', undefined),
  ];
  expect(
    await rowsFrom('fitbit', {
      steps: [googleSteps(3, undefined), googleSteps(5, '250000')],
      sleep,
      weight: [],
    }),
  ).toEqual([{ date: '2027-01-04', sleepMinutes: 50 }]);
});

it('keeps Oura’s worn zero and late nap, and drops deleted or empty sleep', async () => {
  const sleep = [
    ouraSleep('late_nap', '03T19:00', '03T19:30', 1200),
    ouraSleep('deleted', '04T01:00', '04T02:00', 3000),
    ouraSleep(null, '04T03:00', '04T04:00', 3000),
    ouraSleep('long_sleep', '04T05:00', '04T09:00', null),
  ];
  expect(
    await rowsFrom('oura', { daily_activity: [{ day: '2027-01-04', steps: 0, non_wear_time: 600 }], sleep }),
  ).toEqual([{ date: '2027-01-04', steps: 0, sleepMinutes: 20 }]);
});

it('chooses among Withings’ repeated, partial and overlapping rows', async () => {
  const noon = Date.parse('2027-01-04T12:00:00-05:00') / 1000;
  const rows = await rowsFrom('withings', {
    timezone: 'America/New_York',
    measuregrps: [
      withingsGroup(0, noon, [1, 701, -1], [9, 70, 0], [10, 110, 0]),
      withingsGroup(8, noon, [1, 709, -1]),
      withingsGroup(0, noon + 60, [10, 150, 0]),
      withingsGroup(0, noon + 90, [1, 45, -1]),
      withingsGroup(4, noon + 120, [1, 60, 0]),
      { ...withingsGroup(0, noon + 180, [1, 65, 0]), category: 2 },
      { ...withingsGroup(2, noon, [1, 71, 0]), timezone: 'Asia/Tokyo' },
    ],
    activities: [900, 1500, 300]
      .map((steps) => ({ date: '2027-01-04', steps }))
      .concat({ date: '2027-01-03', steps: 0 }),
    series: [
      withingsSleep('2027-01-04', 100, 20_000, { total_sleep_time: 15_000 }),
      withingsSleep('2027-01-04', 200, 21_000, { lightsleepduration: 12_000, deepsleepduration: 6000 }),
      withingsSleep('2027-01-03', 1, 2, {}),
    ],
  });
  expect(rows).toEqual([
    { date: '2027-01-04', steps: 1500, sleepMinutes: 300, weightKg: 70.1, systolic: 110, diastolic: 70 },
    { date: '2027-01-05', weightKg: 71 },
  ]);
});

it('signs Withings calls with HMAC-SHA256', () => {
  expect(withingsSignature('demo-secret', ['getnonce', 'demo-client', '1799236800'])).toBe(
    '008ac5ddb7bbf8c9da18b19203d7092381bf4142420c3f62efe34db2d5ff1c75',
  );
  expect(withingsSignature('demo-secret', ['revoke', 'demo-client', 'demo-nonce'])).toBe(
    '005e7592e8a81110ec3d3bff2dcbae2d096efc9e99cfc5d71b4a156f0ce14c19',
  );
});

it.each([
  [null, '2026-10-08'],
  [0, '2026-12-30'],
  [20, '2026-12-16'],
  [400, '2026-10-08'],
])('reads from the right day when the last sync was %s days ago', (days, first) => {
  const now = Date.parse('2027-01-06T12:00:00Z');
  expect(syncRange(days === null ? null : now - days * DAY_MS, now)).toEqual({ first, last: '2027-01-07' });
});

it('names a setting that is half made or malformed', () => {
  expect(readWearableSettings({})).toEqual({});
  expect(() => readWearableSettings({ OURA_CLIENT_ID: 'id' })).toThrow('OURA_CLIENT_SECRET');
  expect(() =>
    readWearableSettings({ OURA_CLIENT_ID: 'id', OURA_CLIENT_SECRET: 's', OURA_API_URL: 'oura' }),
  ).toThrow('OURA_API_URL');
});
