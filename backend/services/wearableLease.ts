import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type WearableBrand } from '@home-safety/domain';
import type { Context } from '../context';
import type { Transaction } from '../models/database';
import { WearableLink, type WearableLinkDoc } from '../models/WearableLink';
import { isFault, type MetricReader, type WearableProvider } from '../wearables/provider';
import { openTokens, sealTokens } from '../wearables/sealedTokens';

const LEASE_MS = 10 * MINUTE_MS;
const REFRESH_EARLY_MS = 5 * MINUTE_MS;

/** The link was disconnected, reconnected or taken over while this sync ran. */
export class LeaseLost extends Error {}

/** Takes the link that has waited longest, with its tokens as they are under the lease. */
export function leaseDueLink({ settings }: Context, only?: { _id: string }): Promise<WearableLinkDoc | null> {
  const now = settings.clock();
  const provider = { $in: Object.keys(settings.wearables) as WearableBrand[] };
  return WearableLink.findOneAndUpdate(
    { ...only, status: 'connected', nextSyncAt: { $lte: now }, provider },
    { lease: randomUUID(), nextSyncAt: now + LEASE_MS },
    { sort: { nextSyncAt: 1 }, returnDocument: 'after' },
  ).lean();
}

export async function updateLeased(
  { _id, owner, lease }: WearableLinkDoc,
  changes: Partial<WearableLinkDoc>,
  session?: Transaction,
): Promise<void> {
  const { matchedCount } = await WearableLink.updateOne({ _id, owner, lease }, changes, { session });
  if (matchedCount === 0) throw new LeaseLost();
}

/** Wraps readers with live tokens. They are refreshed once a sync at most, and stored before they are used. */
export function leasedAccess(
  link: WearableLinkDoc,
  provider: WearableProvider,
  { settings, keys }: Context,
): (read: MetricReader, range: Parameters<MetricReader>[1]) => ReturnType<MetricReader> {
  let tokens = openTokens(link.tokens, link._id, keys.providerTokens);
  let refreshing: Promise<void> | undefined;

  async function refresh(): Promise<void> {
    // A refresh token may work only once, so the lease must outlast the call.
    await updateLeased(link, { nextSyncAt: settings.clock() + LEASE_MS });
    const fresh = await provider.refresh(tokens);
    await updateLeased(link, {
      tokens: sealTokens(fresh, link._id, keys.providerTokens),
      accessExpiresAt: settings.clock() + fresh.lifeMs,
    });
    tokens = fresh;
  }

  return async (read, range) => {
    if (link.accessExpiresAt - REFRESH_EARLY_MS < settings.clock()) refreshing ??= refresh();
    await refreshing;
    try {
      return await read(tokens, range);
    } catch (error) {
      if (refreshing || !isFault(error, 'unauthorized')) throw error;
      await (refreshing = refresh());
      return read(tokens, range);
    }
  };
}
