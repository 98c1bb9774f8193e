import { setTimeout as sleep } from 'node:timers/promises';
import { type DeviceLinksReply, WEARABLE_BRANDS, type WearableBrand } from '@home-safety/domain';
import type { Context } from '../context';
import { linkIdOf, WearableLink, type WearableLinkDoc } from '../models/WearableLink';
import { openTokens } from '../wearables/sealedTokens';
import { recordRevocation } from './revocations';
import { logProviderFailure, providerFor } from './wearableProviders';

// Well inside the time that a phone waits for our own answer.
const REVOKE_WAIT_MS = 5000;

export async function listDevices(owner: string, { settings }: Context): Promise<DeviceLinksReply> {
  const links = await WearableLink.find({ owner }).lean();
  return {
    devices: WEARABLE_BRANDS.map((provider) => {
      const link = links.find((each) => each.provider === provider);
      return {
        provider,
        available: provider in settings.wearables,
        status: link?.status ?? 'revoked',
        lastSyncAt: link?.lastSyncAt ?? null,
        trouble: link?.trouble ?? null,
      };
    }),
  };
}

/** Our tokens go whatever the brand answers. The readings that were synced stay. */
export async function disconnectDevice(
  owner: string,
  brand: WearableBrand,
  context: Context,
  now: number,
): Promise<void> {
  const link = await WearableLink.findOneAndDelete({ _id: linkIdOf(owner, brand), owner }).lean();
  if (!link) return;
  await recordRevocation(['device', link._id], now);
  await revokeAtBrand(link, context);
}

/** Never rejects. A slow call goes on after this has resolved. */
export async function revokeAtBrand(link: WearableLinkDoc, context: Context): Promise<void> {
  if (link.status !== 'connected') return;
  const revoke = async (): Promise<void> =>
    providerFor(link.provider, context)?.revoke(
      openTokens(link.tokens, link._id, context.keys.providerTokens),
    );
  await Promise.race([
    revoke().catch((error: unknown) => logProviderFailure(context, link.provider, 'revoke', error)),
    sleep(REVOKE_WAIT_MS, undefined, { ref: false }),
  ]);
}
