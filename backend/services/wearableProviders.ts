import { MINUTE_MS, type WearableBrand } from '@home-safety/domain';
import { type Context, describeError } from '../context';
import { fitbitProvider } from '../wearables/fitbit';
import { ouraProvider } from '../wearables/oura';
import { ProviderError, type WearableProvider } from '../wearables/provider';
import { withingsProvider } from '../wearables/withings';
import { mongoRateStore } from './rateCounts';

// Withings allows the whole app 120. The rest are kept for members who are connecting or disconnecting.
const WITHINGS_SYNC_CALLS_A_MINUTE = 100;

/** Undefined for a brand that this server has no credentials for. */
export function providerFor(brand: WearableBrand, { settings, keys }: Context): WearableProvider | undefined {
  const own = settings.wearables[brand];
  if (!own) return undefined;
  if (brand === 'fitbit') return fitbitProvider(own);
  if (brand === 'oura') return ouraProvider(own);
  const calls = mongoRateStore('withings calls', MINUTE_MS, keys.rateLimits, settings.clock);
  return withingsProvider(own, async () => {
    const { totalHits } = await calls.increment('all servers');
    if (totalHits > WITHINGS_SYNC_CALLS_A_MINUTE * settings.rateLimitScale)
      throw new ProviderError('throttled', "This minute's calls are used");
  });
}

export function logProviderFailure(
  { log }: Context,
  provider: WearableBrand,
  step: string,
  error: unknown,
): void {
  const cause =
    error instanceof ProviderError ? { fault: error.fault, why: error.message } : describeError(error);
  log.warn({ provider, step, cause }, 'wearable call failed');
}
