import { membershipOf } from './access';
import { isLiveRequest } from './helpRequest';
import { withoutHelper } from './helpTransitions';
import {
  activePeople,
  INVITE_LIFE_MS,
  inviteHasExpired,
  MAX_CIRCLE_MEMBERS,
  MAX_UNUSED_INVITES,
  type NewInvite,
} from './people';
import { CircleRefusal } from './refusal';
import type { CircleActor, CircleRoster, CircleState, Membership } from './state';

// Ended memberships are kept so that an old code can say "used" or "canceled".
const ENDED_MEMBERSHIPS_KEPT = 24;

function requireRoom(circle: CircleRoster): void {
  if (activePeople(circle.members).length >= MAX_CIRCLE_MEMBERS) throw new CircleRefusal('circle_full');
}

function replaceMember(circle: CircleState, changed: Membership): CircleState {
  return {
    ...circle,
    members: circle.members.map((member) => (member.id === changed.id ? changed : member)),
  };
}

export function addInvite(circle: CircleState, invite: NewInvite, code: string, now: number): CircleState {
  if (circle.members.some((member) => member.id === invite.id)) return circle;
  requireRoom(circle);
  const unused = circle.members.filter((member) => member.status === 'invited');
  if (unused.length >= MAX_UNUSED_INVITES) throw new CircleRefusal('too_many_invites');
  const invited: Membership = {
    ...invite,
    userId: null,
    status: 'invited',
    shareLocation: false,
    inviteCode: code,
    inviteExpiresAt: now + INVITE_LIFE_MS,
  };
  return { ...circle, members: [...circle.members, invited] };
}

/** The invite behind `code` if it can be accepted now, or else the reason why not. */
export function usableInvite(circle: CircleRoster, code: string, now: number): Membership {
  const invite = circle.members.find((member) => member.inviteCode === code);
  if (!invite) throw new CircleRefusal('invite_unknown');
  if (invite.userId !== null) throw new CircleRefusal('invite_used');
  if (invite.status === 'removed') throw new CircleRefusal('invite_canceled');
  if (inviteHasExpired({ expiresAt: invite.inviteExpiresAt }, now)) throw new CircleRefusal('invite_expired');
  requireRoom(circle);
  return invite;
}

export function acceptInvite(
  circle: CircleState,
  code: string,
  joiner: CircleActor,
  now: number,
): CircleState {
  if (joiner.id === circle.id) throw new CircleRefusal('own_invite');
  const present = membershipOf(circle, joiner.id);
  if (present?.inviteCode === code) return circle;
  if (present) throw new CircleRefusal('already_in_circle');
  // The account's own name replaces the invite's, so the owner sees who really used the code.
  const accepted = { userId: joiner.id, name: joiner.name, status: 'active' } as const;
  return replaceMember(circle, { ...usableInvite(circle, code, now), ...accepted });
}

export function switchLocation(circle: CircleState, memberId: string, shareLocation: boolean): CircleState {
  const member = circle.members.find(({ id, status }) => id === memberId && status !== 'removed');
  if (!member) throw new CircleRefusal('person_unknown');
  return replaceMember(circle, { ...member, shareLocation });
}

/** Cancels an invite, or takes a helper out and reopens what they had claimed. */
export function endMembership(circle: CircleState, memberId: string, now: number): CircleState {
  const member = circle.members.find(({ id, status }) => id === memberId && status !== 'removed');
  if (!member) return circle;
  const others = circle.members.filter((other) => other !== member);
  const ended: Membership[] = [
    ...others.filter(({ status }) => status === 'removed'),
    { ...member, status: 'removed', shareLocation: false },
  ];
  return {
    ...circle,
    members: [
      ...others.filter(({ status }) => status !== 'removed'),
      ...ended.slice(-ENDED_MEMBERSHIPS_KEPT),
    ],
    requests: circle.requests.map((request) =>
      isLiveRequest(request) && request.claim && request.claim.userId === member.userId
        ? withoutHelper(request, { id: request.claim.userId, name: member.name }, now)
        : request,
    ),
  };
}

/** Leaves no name or word of an erased account in someone else's circle. */
export function erasePerson(circle: CircleState, userId: string): CircleState {
  return {
    ...circle,
    members: circle.members.filter((member) => member.userId !== userId),
    requests: circle.requests.map((request) => {
      const wasHelper = request.claim?.userId === userId;
      return {
        ...request,
        status: wasHelper && request.status === 'claimed' ? 'open' : request.status,
        claim: wasHelper ? null : request.claim,
        notes: request.notes.filter((note) => note.authorId !== userId),
        events: request.events.filter((event) => event.byId !== userId),
      };
    }),
  };
}
