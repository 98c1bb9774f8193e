import { z } from 'zod';
import { DAY_MS, instantSchema } from '../calendar';
import { helpRequestSchema } from './helpRequest';
import { inviteCodeSchema } from './inviteCode';
import { accountIdSchema, phoneMadeIdSchema, requiredLine } from './shared';

export const MAX_CIRCLE_MEMBERS = 12;
export const MAX_UNUSED_INVITES = 24;
export const INVITE_LIFE_MS = 7 * DAY_MS;

export const CIRCLE_ROLES = ['family', 'friend', 'caregiver'] as const;
export const circleRoleSchema = z.enum(CIRCLE_ROLES, 'Choose family, friend or caregiver.');
export type CircleRole = z.infer<typeof circleRoleSchema>;

/** Names the circle on every circle route. A circle's id is its owner's; the default is the caller's own. */
export const circleQuerySchema = z.strictObject({ circle: accountIdSchema.optional() });

/** The `:id` of a person, post or help request. */
export const circleItemParamsSchema = z.strictObject({ id: phoneMadeIdSchema });

/** One invitation and what came of it. Someone who is invited again gets a new id. */
export const circlePersonSchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  name: z.string(),
  role: circleRoleSchema,
  status: z.enum(['invited', 'active']),
  shareLocation: z.boolean(),
  /** Only the owner sees it, and only while it is unused. */
  invite: z.object({ code: z.string(), expiresAt: instantSchema }).nullable(),
});
export type CirclePerson = z.infer<typeof circlePersonSchema>;

/** `GET /circle`, and the reply to every change of its people. */
export const circleSchema = z.object({
  id: z.string(),
  ownerName: z.string(),
  /** The owner's plan has lapsed. A paused circle shows no people and no requests. */
  paused: z.boolean(),
  people: z.array(circlePersonSchema),
});
export type Circle = z.infer<typeof circleSchema>;

/** `GET /circles`: the caller's own circle first, if they have a plan, then those they help in. */
export const circlesReplySchema = z.object({
  circles: z.array(circleSchema.extend({ requests: z.array(helpRequestSchema) })),
});
export type CirclesReply = z.infer<typeof circlesReplySchema>;

export const inviteFormSchema = z.strictObject({
  name: requiredLine(60, 'Type the name of the person you are inviting.'),
  role: circleRoleSchema,
});
export type InviteForm = z.infer<typeof inviteFormSchema>;

/** `POST /circle/invite` */
export const newInviteSchema = inviteFormSchema.extend({ id: phoneMadeIdSchema });
export type NewInvite = z.infer<typeof newInviteSchema>;

/** `POST /circle/join` and `POST /circle/invite/preview`. The code is in the body to keep it out of logs. */
export const joinFormSchema = z.strictObject({ code: inviteCodeSchema });

export const invitePreviewSchema = z.object({
  ownerName: z.string(),
  name: z.string(),
  role: circleRoleSchema,
  expiresAt: instantSchema,
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** `PATCH /circle/members/:id` */
export const locationSwitchSchema = z.strictObject({ shareLocation: z.boolean() });

export function activePeople<P extends { status: string }>(people: readonly P[]): P[] {
  return people.filter((person) => person.status === 'active');
}

export function inviteHasExpired(invite: { expiresAt: number }, now: number): boolean {
  return now >= invite.expiresAt;
}
