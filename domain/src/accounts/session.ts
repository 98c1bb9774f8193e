import { z } from 'zod';
import { instantSchema } from '../calendar';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Type your email address, like name@example.com.'));

/** `POST /auth/login` */
export const signInSchema = z.strictObject({
  email: emailSchema,
  password: z.string().min(1, 'Type your password.').max(200, 'That password is too long.'),
});
export type SignInForm = z.infer<typeof signInSchema>;

/** `GET /auth/session` */
export const standingSchema = z.object({
  user: z.object({ id: z.string(), displayName: z.string(), email: z.string() }),
  /** Also true for a helper whom a member's plan covers. */
  planActive: z.boolean(),
  ownPlanActive: z.boolean(),
});
export type Standing = z.infer<typeof standingSchema>;

export const signInReplySchema = standingSchema.extend({ token: z.string() });
export type SignInReply = z.infer<typeof signInReplySchema>;

/** `POST /account/deletion` */
export const deletionReplySchema = z.object({ requestedAt: instantSchema });
export type DeletionReply = z.infer<typeof deletionReplySchema>;

/** The `code` of a 401 on a signed-in request. Only `deleted` wipes a device. */
export const SESSION_END_REASONS = ['session_ended', 'plan_inactive', 'deleted'] as const;
export type SessionEndReason = (typeof SESSION_END_REASONS)[number];
