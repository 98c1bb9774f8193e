import { z } from 'zod';
import { instantSchema } from '../calendar';
import { emailSchema, signInSchema, standingSchema } from './session';

export const MIN_PASSWORD_LENGTH = 8;

/** bcrypt ignores whatever follows its first 72 bytes. */
const MAX_PASSWORD_BYTES = 72;

/** How long a locked account waits before it is erased. */
export const ERASURE_DELAY_DAYS = 30;

export const PLAN_CODE_LENGTH = 12;

/** No 0, O, 1, I or L, which are easy to mix up. */
export const PLAN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function utf8Bytes(text: string): number {
  const sizes = Array.from(text, (char) =>
    char.length > 1 ? 4 : char > '\u07ff' ? 3 : char > '\u007f' ? 2 : 1,
  );
  return sizes.reduce((sum, size) => sum + size, 0);
}

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .refine((typed) => utf8Bytes(typed) <= MAX_PASSWORD_BYTES, 'That password is too long. Use a shorter one.');

const displayNameSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s\p{Cc}]+/gu, ' ').trim())
  .min(1, 'Type your name.')
  .max(60, 'Use 60 characters or fewer.');

/** `POST /auth/sign-up` */
export const signUpSchema = z.strictObject({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type SignUpForm = z.infer<typeof signUpSchema>;

/** `POST /account/password` */
export const passwordChangeSchema = z.strictObject({
  currentPassword: signInSchema.shape.password,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** `POST /auth/reset` */
export const passwordResetSchema = z.strictObject({
  token: z.string().max(200),
  newPassword: newPasswordSchema,
});

/** Forgives case, spaces and dashes of any kind. */
const planCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s\u200b\u2010-\u2015-]/g, '').toUpperCase())
  .length(PLAN_CODE_LENGTH, `A plan code has ${PLAN_CODE_LENGTH} letters and numbers.`);

/** `POST /account/plan` */
export const planStartSchema = z.strictObject({ code: planCodeSchema });

/** `GET /account` and `POST /account/plan` */
export const accountViewSchema = standingSchema.extend({
  planEndsAt: instantSchema.nullable(),
  /** Only a local server hands out plan codes by itself. */
  offersPlanCode: z.boolean(),
});
export type AccountView = z.infer<typeof accountViewSchema>;
