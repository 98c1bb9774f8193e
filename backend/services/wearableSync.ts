import { HOUR_MS, MINUTE_MS, monthOf, type WearableBrand, wellnessKind } from '@home-safety/domain';
import type { Context } from '../context';
import { inTransaction, type Transaction } from '../models/database';
import { linkIdOf, WearableLink, type WearableLinkDoc } from '../models/WearableLink';
import { type DayRange, isFault, type MetricDays, ProviderError } from '../wearables/provider';
import { daysIn, readingEdits, syncRange } from '../wearables/readings';
import { hasOwnPlan, readAccount } from './accountReader';
import { readRecords, storeEdits } from './records';
import { leasedAccess, leaseDueLink, LeaseLost, updateLeased } from './wearableLease';
import { logProviderFailure, providerFor } from './wearableProviders';

const SYNC_EVERY_MS = HOUR_MS;
const LONGEST_WAIT_MS = 24 * HOUR_MS;

/** Syncs one link that is due. False when there is none. Safe to call from many servers at once. */
export async function syncNextLink(context: Context, only?: { _id: string }): Promise<boolean> {
  const link = await leaseDueLink(context, only);
  if (!link) return false;
  try {
    await syncLink(link, context);
  } catch (err) {
    // The link is tried again when its lease ends.
    if (!(err instanceof LeaseLost)) context.log.error({ err }, 'wearable sync failed');
  }
  return true;
}

/** Does not wait, since 90 days can take longer than a request may. If this process dies, the job takes over. */
export function startFirstSync(owner: string, brand: WearableBrand, context: Context): void {
  syncNextLink(context, { _id: linkIdOf(owner, brand) }).catch((err: unknown) =>
    context.log.error({ err }, 'wearable sync failed'),
  );
}

async function syncLink(link: WearableLinkDoc, context: Context): Promise<void> {
  const now = context.settings.clock();
  const account = await readAccount(link.owner);
  // A connection that was under way can be stored just after the account was locked.
  if (account?.deletionRequestedAt !== null)
    return void (await WearableLink.deleteMany({ owner: link.owner }));
  if (!hasOwnPlan(account, now)) return updateLeased(link, { lease: null, nextSyncAt: now + SYNC_EVERY_MS });

  const range = syncRange(link.lastSyncAt, now);
  const { read, errors } = await readMetrics(link, range, context);
  for (const error of errors) logProviderFailure(context, link.provider, 'sync', error);
  await inTransaction(async (session) => {
    // In one transaction with the readings, so that none is written after a disconnect or a deletion.
    await updateLeased(link, { lease: null, ...outcomeOf(link, errors, context.settings.clock()) }, session);
    const edits = readingEdits(link.provider, range, read, await heldIds(link.owner, range, session));
    await storeEdits(link.owner, edits, now, session);
  });
}

/** A metric is in `read` only if every page of it arrived. */
async function readMetrics(
  link: WearableLinkDoc,
  range: DayRange,
  context: Context,
): Promise<{ read: MetricDays; errors: unknown[] }> {
  const provider = providerFor(link.provider, context);
  if (!provider) throw new Error('Only links of brands that are set up are leased.');
  const read: MetricDays = {};
  const errors = new Set<unknown>();
  let withTokens: ReturnType<typeof leasedAccess> | undefined;
  for (const reader of provider.readers) {
    try {
      withTokens ??= leasedAccess(link, provider, context);
      Object.assign(read, await withTokens(reader, range));
    } catch (error) {
      if (error instanceof LeaseLost) throw error;
      if (!isFault(error, 'notGranted')) errors.add(error);
      if (isFault(error, 'throttled', 'grantEnded')) break;
    }
  }
  if (errors.size === 0 && Object.keys(read).length === 0)
    errors.add(new ProviderError('refused', 'No metric was granted'));
  return { read, errors: [...errors] };
}

function outcomeOf(link: WearableLinkDoc, errors: unknown[], now: number): Partial<WearableLinkDoc> {
  if (errors.length === 0)
    return { lastSyncAt: now, trouble: null, failures: 0, nextSyncAt: now + SYNC_EVERY_MS };
  if (errors.some((error) => isFault(error, 'grantEnded')))
    return { status: 'expired', tokens: '', trouble: null };
  const refused = errors.some((error) => isFault(error, 'refused', 'unauthorized', 'noProfile'));
  const backoff = Math.min(MINUTE_MS * 2 ** link.failures, SYNC_EVERY_MS) * (1 + Math.random() / 2);
  const asked = errors.map((error) => (error instanceof ProviderError ? error.retryAfterMs : 0));
  return {
    trouble: refused ? 'refused' : 'unreachable',
    failures: link.failures + 1,
    nextSyncAt: now + Math.round(Math.min(Math.max(backoff, ...asked), LONGEST_WAIT_MS)),
  };
}

async function heldIds(owner: string, range: DayRange, session: Transaction): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const idPrefix of new Set(daysIn(range).map(monthOf)))
    for (const { id } of await readRecords(owner, wellnessKind, { idPrefix, session })) ids.add(id);
  return ids;
}
