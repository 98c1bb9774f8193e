import type { InviteForm, PostType } from '@home-safety/domain';

export type CircleRoutes = {
  Circle: undefined;
  /** With params, replaces an invite that has expired. */
  CircleInvite: (InviteForm & { expiredId: string }) | undefined;
  CircleInviteCode: { personId: string };
  CircleJoin: undefined;
  Feed: undefined;
  Post: { circleId: string; postId: string };
  Share: undefined;
  /** `refusedId` reopens a post that the server turned down. */
  ShareDraft: { type: PostType; refusedId?: string };
};
