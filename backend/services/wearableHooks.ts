import { WEARABLE_BRANDS, wellnessKind } from '@home-safety/domain';
import { ConsentRequest } from '../models/ConsentRequest';
import type { Transaction } from '../models/database';
import { WearableLink } from '../models/WearableLink';
import type { AccountHooks } from './accountHooks';
import { purgeRecords } from './records';
import { revokedAt } from './revocations';
import { revokeAtBrand } from './wearableLinks';

/** A brand's entry ends in its name. Matching that needs only the index, however many years there are. */
const SYNCED_ID = new RegExp(`\\.(${WEARABLE_BRANDS.join('|')})$`);

async function forgetLinks(owner: string, session?: Transaction): Promise<void> {
  await WearableLink.deleteMany({ owner }, { session });
  await ConsentRequest.deleteMany({ owner }, { session });
}

export const wearableHooks: AccountHooks = {
  async beforeLock(owner, context) {
    const links = await WearableLink.find({ owner }).lean();
    await Promise.all(links.map((link) => revokeAtBrand(link, context)));
  },

  /** Wearable data goes at once, not with the later erasure: Oura's terms are quoted as allowing 72 hours. */
  async onLock({ userId, session }) {
    await forgetLinks(userId, session);
    await purgeRecords(userId, wellnessKind, SYNCED_ID, session);
  },

  onErase: (userId) => forgetLinks(userId),

  async afterRestore() {
    for await (const { _id, owner, connectedAt } of WearableLink.find().lean().cursor()) {
      const disconnectedAt = await revokedAt(['device', _id]);
      if (disconnectedAt && disconnectedAt >= connectedAt) await WearableLink.deleteOne({ _id, owner });
    }
  },
};
