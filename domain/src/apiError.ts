import { z } from 'zod';
import { instantSchema } from './calendar';

/** The body of every refusal. `message` is plain enough to show as it is. */
export const apiErrorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each input at fault, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    /** With the code `deleted`: when deletion was requested. */
    requestedAt: instantSchema.optional(),
  }),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** The first message for each input, by its dotted path. Forms and the server show the same words. */
export function fieldMessages(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(
    error.issues.map((issue) => [issue.path.join('.'), issue.message] as const).reverse(),
  );
}
