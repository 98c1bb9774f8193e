import { z } from 'zod';
import { instantSchema } from '../calendar';

export const accountIdSchema = z.uuid('That is not a circle we know.');

/** Made on the phone, so that sending twice stores once. */
export const phoneMadeIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{7,63}$/);

// Spaces and the invisible characters that pasting brings along.
const BLANK = /^[\s\u200b-\u200f\u2060]*$/;

export function typedText(max: number): z.ZodString {
  return z.string().trim().max(max, `Please keep this to ${max} characters.`);
}

export function requiredText(max: number, whenEmpty: string): z.ZodString {
  return typedText(max).refine((text) => !BLANK.test(text), whenEmpty);
}

export function requiredLine(max: number, whenEmpty: string): z.ZodString {
  return requiredText(max, whenEmpty).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** A note on a help request, or a reply to a post. */
export const remarkSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  body: z.string(),
  at: instantSchema,
});
