import { erasePerson, membershipOf, requestsSeenBy } from '@home-safety/domain';
import { Circle, type CircleDoc } from '../models/Circle';
import { collectionOf } from '../models/database';
import type { AccountChange, AccountHooks } from './accountHooks';
import { reapplyRemovals, removeMember } from './circleMembers';
import { changeCircle, findCircles, helpedBy, isPaused, readCircle } from './circles';
import { erasePosts, eraseReplies, feedShowsPhoto, reapplyTakingBack } from './posts';

/** Whether this person is active in a circle whose owner has a plan. */
export async function isCoveredByCircle(userId: string, now: number): Promise<boolean> {
  const filter = { ...helpedBy(userId), locked: false, planEndsAt: { $gt: now } };
  return (await collectionOf(Circle).findOne(filter, { projection: { _id: 1 } })) !== null;
}

/** Whether a post or help request that the viewer may see right now carries this photo of the owner's. */
export async function circleSharesPhoto(ask: {
  viewerId: string;
  ownerId: string;
  photoKey: string;
  now: number;
}): Promise<boolean> {
  const { viewerId, ownerId, photoKey, now } = ask;
  const circle = await readCircle(ownerId);
  if (!circle || circle.locked || isPaused(circle, now) || !membershipOf(circle, viewerId)) return false;
  const isOnBoard = requestsSeenBy(circle, viewerId).some((request) => request.photoKey === photoKey);
  return isOnBoard || feedShowsPhoto(circle, viewerId, photoKey);
}

async function copyToCircle({ userId, session }: AccountChange, fields: Partial<CircleDoc>): Promise<void> {
  await collectionOf(Circle).updateOne({ _id: userId }, { $set: fields }, { session });
}

export const circleHooks: AccountHooks = {
  async onCreated({ userId, displayName, now, session }) {
    const empty = { planEndsAt: null, locked: false, joinedIds: [], members: [], requests: [] };
    await collectionOf(Circle).updateOne(
      { _id: userId },
      { $setOnInsert: { ...empty, ownerName: displayName, changedAt: now } },
      { upsert: true, session },
    );
  },

  onPlanChanged: (change) => copyToCircle(change, { planEndsAt: change.planEndsAt }),

  async onLock(change) {
    const { userId, now, session } = change;
    await copyToCircle(change, { locked: true });
    for (const circle of await findCircles(helpedBy(userId), session)) {
      const member = membershipOf(circle, userId);
      if (member) await removeMember(circle, member.id, now, session);
    }
  },

  onUnlock: (change) => copyToCircle(change, { locked: false }),

  async onErase(userId) {
    for (const circle of await findCircles({ joinedIds: userId })) {
      await eraseReplies(circle.id, userId);
      await changeCircle(circle, circle.changedAt, (state) => erasePerson(state, userId));
      await collectionOf(Circle).updateOne(
        { _id: circle.id },
        { $pull: { joinedIds: userId }, $inc: { changedAt: 1 } },
      );
    }
    await erasePosts(userId);
    await collectionOf(Circle).deleteOne({ _id: userId });
  },

  async afterRestore(now) {
    // Small batches, since a cursor that waits ten minutes for its next one is closed.
    for await (const doc of collectionOf(Circle).find({}, { batchSize: 100 })) {
      await reapplyRemovals({ ...doc, id: doc._id }, now);
      await reapplyTakingBack(doc._id);
    }
  },
};
