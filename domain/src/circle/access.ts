import type { HelpRequest } from './helpRequest';
import type { Circle } from './people';
import { CircleRefusal } from './refusal';
import type { CircleRoster, CircleState, Membership } from './state';

export function membershipOf(circle: CircleRoster, userId: string): Membership | undefined {
  return circle.members.find((member) => member.status === 'active' && member.userId === userId);
}

export function nameInCircle(circle: CircleRoster, userId: string): string {
  return membershipOf(circle, userId)?.name ?? circle.ownerName;
}

export type CircleSeat = 'anyone' | 'owner' | 'helper';

/** The one gate to a circle: its owner and its active helpers pass, in the seat that the act needs. */
export function requireSeat(circle: CircleRoster, userId: string, seat: CircleSeat): void {
  const isOwner = circle.id === userId;
  if (!isOwner && !membershipOf(circle, userId)) throw new CircleRefusal('not_in_circle');
  if (seat === 'owner' && !isOwner) throw new CircleRefusal('member_only');
  if (seat === 'helper' && isOwner) throw new CircleRefusal('helpers_only');
}

/** Helpers see each other, but not invites, nor who else may get a location. */
export function circleSeenBy(circle: CircleRoster, userId: string): Circle {
  const isOwner = circle.id === userId;
  const people = circle.members
    .filter(({ status }) => status === 'active' || (isOwner && status === 'invited'))
    .map((member) => ({
      id: member.id,
      userId: member.userId,
      name: member.name,
      role: member.role,
      status: member.status === 'active' ? ('active' as const) : ('invited' as const),
      shareLocation: member.shareLocation && (isOwner || member.userId === userId),
      invite:
        member.status === 'invited' ? { code: member.inviteCode, expiresAt: member.inviteExpiresAt } : null,
    }));
  return { id: circle.id, ownerName: circle.ownerName, paused: false, people };
}

/** A withdrawn request stays in view of the helper who had claimed it, so that they don't come in vain. */
export function requestsSeenBy(circle: CircleState, userId: string): HelpRequest[] {
  if (circle.id === userId) return circle.requests;
  return circle.requests.flatMap((request) => {
    if (request.status !== 'withdrawn') return [request];
    return request.claim?.userId === userId ? [{ ...request, photoKey: null }] : [];
  });
}
