import { randomInt } from 'node:crypto';
import {
  acceptInvite,
  addInvite,
  type CircleActor,
  CircleRefusal,
  circleSeenBy,
  type CirclesReply,
  endMembership,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type InvitePreview,
  type NewInvite,
  requestsSeenBy,
  switchLocation,
  usableInvite,
} from '@home-safety/domain';
import { isDuplicateKey, type Transaction } from '../models/database';
import { changeCircle, findCircles, helpedBy, isPaused, type StoredCircle } from './circles';
import { recordRevocation, revokedAt } from './revocations';

const removalOf = (circleId: string, memberId: string): string[] => ['helper', circleId, memberId];
const locationOf = (circleId: string, memberId: string): string[] => ['location', circleId, memberId];

function newInviteCode(): string {
  const pick = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pick).join('');
}

export async function circlesOf(userId: string, now: number): Promise<CirclesReply['circles']> {
  const found = await findCircles({
    $or: [{ _id: userId, planEndsAt: { $gt: now } }, helpedBy(userId)],
    locked: false,
  });
  return found
    .sort((a, b) => Number(b.id === userId) - Number(a.id === userId))
    .map((circle) =>
      isPaused(circle, now)
        ? { id: circle.id, ownerName: circle.ownerName, paused: true, people: [], requests: [] }
        : { ...circleSeenBy(circle, userId), requests: requestsSeenBy(circle, userId) },
    );
}

export async function invitePerson(
  circle: StoredCircle,
  invite: NewInvite,
  now: number,
): Promise<StoredCircle> {
  // A cancel can overtake the invite that it cancels.
  const wasCanceled = (): Promise<unknown> => revokedAt(removalOf(circle.id, invite.id));
  if (await wasCanceled()) return removeMember(circle, invite.id, now);
  const store = (): Promise<StoredCircle> =>
    changeCircle(circle, now, (state) => addInvite(state, invite, newInviteCode(), now));
  const stored = await store().catch((error: unknown) => {
    if (isDuplicateKey(error)) return store();
    throw error;
  });
  return (await wasCanceled()) ? removeMember(stored, invite.id, now) : stored;
}

async function circleWithInvite(code: string, now: number): Promise<StoredCircle> {
  const [circle] = await findCircles({ 'members.inviteCode': code, locked: false });
  if (!circle) throw new CircleRefusal('invite_unknown');
  if (isPaused(circle, now)) throw new CircleRefusal('circle_paused');
  return circle;
}

export async function previewInvite(code: string, now: number): Promise<InvitePreview> {
  const circle = await circleWithInvite(code, now);
  const { name, role, inviteExpiresAt } = usableInvite(circle, code, now);
  return { ownerName: circle.ownerName, name, role, expiresAt: inviteExpiresAt };
}

export async function joinByCode(joiner: CircleActor, code: string, now: number): Promise<StoredCircle> {
  return changeCircle(await circleWithInvite(code, now), now, (state) =>
    acceptInvite(state, code, joiner, now),
  );
}

/** Cancels an invite or takes a helper out, in a way that outlasts the restore of an older backup. */
export async function removeMember(
  circle: StoredCircle,
  memberId: string,
  now: number,
  session?: Transaction,
): Promise<StoredCircle> {
  await recordRevocation(removalOf(circle.id, memberId), now, session);
  // Read again: an invite stored after this sees the revocation, and one stored before it shows here.
  const [latest = circle] = await findCircles({ _id: circle.id }, session);
  return changeCircle(latest, now, (state, at) => endMembership(state, memberId, at), session);
}

export async function setLocationSwitch(
  circle: StoredCircle,
  memberId: string,
  on: boolean,
  now: number,
): Promise<StoredCircle> {
  const changed = await changeCircle(circle, now, (state) => switchLocation(state, memberId, on));
  await recordRevocation(locationOf(circle.id, memberId), on ? null : now);
  return changed;
}

export async function reapplyRemovals(restored: StoredCircle, now: number): Promise<void> {
  let circle = restored;
  for (const { id, status, shareLocation } of restored.members) {
    if (status === 'removed') continue;
    if (await revokedAt(removalOf(circle.id, id))) {
      circle = await removeMember(circle, id, now);
    } else if (shareLocation && (await revokedAt(locationOf(circle.id, id)))) {
      circle = await setLocationSwitch(circle, id, false, now);
    }
  }
}
