import { once } from 'node:events';
import { DEVICE_RETURN_URL, HOUR_MS, WEARABLE_BRANDS } from '@home-safety/domain';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { wearableStandIns, wearableStandInSettings } from '../../../e2e/stand-ins/wearables';
import { WearableLink } from '../../models/WearableLink';
import { syncNextLink } from '../../services/wearableSync';
import { readWearableSettings } from '../../wearables/settings';
import { pullAll } from '../support/records';
import { useServer } from '../support/server';

/** A real server whose three brands are stand-ins, made afresh for each test. */
export function useWearables() {
  const brands = wearableStandIns();
  let listener;
  const settings = () =>
    readWearableSettings(wearableStandInSettings(`http://127.0.0.1:${listener.address().port}`));
  beforeAll(async () => {
    listener = brands.app.listen(0, '127.0.0.1');
    await once(listener, 'listening');
  });
  afterAll(() => listener.close().closeAllConnections());
  const server = useServer(() => ({ wearables: settings() }));

  const samples = WEARABLE_BRANDS.map((brand) => [brands[brand], brands[brand].records]);
  beforeEach(async () => {
    await WearableLink.deleteMany({});
    for (const [standIn, records] of samples) {
      Object.assign(standIn, { records: structuredClone(records), pageSize: 25, interruptions: [] });
      standIn.authority.grantedScope = undefined;
      standIn.authority.grants.clear();
    }
  });

  /** Answers the consent page as a browser would, and gives what comes back to the app. */
  async function consent(member, brand, answer = 'allow') {
    const { url } = (await member.post(`/devices/${brand}/authorization`, { returnUrl: DEVICE_RETURN_URL }))
      .body;
    const [, id] = /name="id" value="(.+?)"/.exec(await (await fetch(url)).text());
    const answered = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ id, answer }),
      redirect: 'manual',
    });
    const callback = `${answered.headers.get('location')}&iss=anything`;
    const back = new URL((await server.client().get(callback)).headers.get('location'));
    return { callback, back, params: Object.fromEntries(back.searchParams) };
  }

  const linkOf = async (member, brand) =>
    (await member.get('/devices')).body.devices.find((link) => link.provider === brand);

  return {
    server,
    brands,
    settings,
    consent,
    linkOf,
    /** Connects, and waits for the first sync to end. */
    async connect(member, brand) {
      const reply = await member.post(`/devices/${brand}/connection`, (await consent(member, brand)).params);
      if (reply.status !== 200) return reply;
      await vi.waitUntil(async () => {
        const link = await linkOf(member, brand);
        return link.lastSyncAt || link.trouble;
      }, 15_000);
      return reply;
    },
    /** Moves the clock on and syncs whatever is then due. */
    syncAfter(hours = 2) {
      server.advance(hours * HOUR_MS);
      return syncNextLink(server.context);
    },
  };
}

/** The member's wearable entries as flat rows, without their empty fields. */
export async function rowsOf(member) {
  const { records } = await pullAll(member, '/wellness');
  return records
    .filter(({ values }) => values.source === 'wearable')
    .map(({ values: { date, steps, sleepMinutes, weightKg, pressure } }) =>
      Object.fromEntries(
        Object.entries({ date, steps, sleepMinutes, weightKg, ...pressure }).filter(
          ([, value]) => value !== null,
        ),
      ),
    )
    .sort((a, b) => a.date.localeCompare(b.date));
}
