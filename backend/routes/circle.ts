import {
  circleItemParamsSchema,
  circleQuerySchema,
  circleSchema,
  circleSeenBy,
  circlesReplySchema,
  invitePreviewSchema,
  joinFormSchema,
  locationSwitchSchema,
  membershipOf,
  newInviteSchema,
} from '@home-safety/domain';
import type { RateLimit } from '../middleware/rateLimits';
import { anyAccount, anyone, anyPlan } from '../services/access';
import { circleHelper, circleOwner, circlePeople } from '../services/circleAccess';
import {
  circlesOf,
  invitePerson,
  joinByCode,
  previewInvite,
  removeMember,
  setLocationSwitch,
} from '../services/circleMembers';
import { helpRequestRoutes } from './helpRequests';
import { postRoutes } from './posts';
import { defineRoute, type Route } from './route';

const WRONG_CODES: RateLimit = {
  name: 'invite codes',
  max: 20,
  minutes: 15,
  per: 'address',
  failuresOnly: true,
};

export const circleRoutes: Route[] = [
  ...helpRequestRoutes,
  ...postRoutes,
  defineRoute({
    method: 'get',
    path: '/circle',
    summary: "A circle's people. Only the member sees invites",
    access: circlePeople,
    query: circleQuerySchema,
    reply: circleSchema,
    handle: ({ grant, viewer }) => circleSeenBy(grant, viewer.id),
  }),
  defineRoute({
    method: 'get',
    path: '/circles',
    summary: "Every circle of the caller's, with its people and its help board",
    access: anyPlan,
    reply: circlesReplySchema,
    handle: async ({ viewer, now }) => ({ circles: await circlesOf(viewer.id, now) }),
  }),
  defineRoute({
    method: 'post',
    path: '/circle/invite',
    summary: 'Makes a code that works once, for 7 days',
    access: circleOwner,
    query: circleQuerySchema,
    body: newInviteSchema,
    reply: circleSchema,
    handle: async ({ grant, body, now }) => circleSeenBy(await invitePerson(grant, body, now), grant.id),
  }),
  defineRoute({
    method: 'post',
    path: '/circle/invite/preview',
    summary: 'Whose circle a code is for, or why it cannot be used',
    access: anyone,
    body: joinFormSchema,
    reply: invitePreviewSchema,
    limits: [WRONG_CODES],
    handle: ({ body, now }) => previewInvite(body.code, now),
  }),
  defineRoute({
    method: 'post',
    path: '/circle/join',
    summary: 'Accepts an invite',
    access: anyAccount,
    body: joinFormSchema,
    reply: circleSchema,
    limits: [WRONG_CODES],
    async handle({ viewer, body, now }) {
      const circle = await joinByCode({ id: viewer.id, name: viewer.displayName }, body.code, now);
      return circleSeenBy(circle, viewer.id);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/circle/members/:id',
    summary: 'Says whether this person may be sent a location',
    access: circleOwner,
    params: circleItemParamsSchema,
    query: circleQuerySchema,
    body: locationSwitchSchema,
    reply: circleSchema,
    handle: async ({ grant, params, body, now }) =>
      circleSeenBy(await setLocationSwitch(grant, params.id, body.shareLocation, now), grant.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/circle/members/:id',
    summary: 'Cancels an invite, or removes a helper and reopens their claims',
    access: circleOwner,
    params: circleItemParamsSchema,
    query: circleQuerySchema,
    reply: circleSchema,
    handle: async ({ grant, params, now }) =>
      circleSeenBy(await removeMember(grant, params.id, now), grant.id),
  }),
  defineRoute({
    method: 'post',
    path: '/circle/leave',
    summary: "Leaves a circle, which reopens the caller's claims",
    access: circleHelper,
    query: circleQuerySchema,
    async handle({ grant, viewer, now }) {
      const member = membershipOf(grant, viewer.id);
      if (member) await removeMember(grant, member.id, now);
    },
  }),
];
