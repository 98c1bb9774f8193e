import { z } from 'zod';

export const MAX_RECORDS_PER_PUSH = 100;

/** The largest body of a push. A phone sends fewer records when they are large. */
export const MAX_PUSH_BYTES = 2_000_000;

/** `POST /<kind>`. Records are parsed one by one, so that a bad one never blocks the others. */
export const pushRequestSchema = z.strictObject({
  records: z.array(z.unknown()).min(1).max(MAX_RECORDS_PER_PUSH),
});

/** One result for each record sent, in the same order. */
export const pushReplySchema = z.object({
  results: z.array(
    z.union([
      z.object({ stored: z.literal(true) }),
      z.object({ stored: z.literal(false), message: z.string() }),
    ]),
  ),
});
export type PushReply = z.infer<typeof pushReplySchema>;

/** `GET /changes` for every kind, `GET /<kind>` for one. `since` is an earlier reply's cursor. */
export const pullQuerySchema = z.strictObject({ since: z.string().max(80).optional() });

export const pullReplySchema = z.object({
  records: z.array(
    z.object({
      kind: z.string(),
      id: z.string(),
      values: z.record(z.string(), z.unknown()),
      stamps: z.record(z.string(), z.string()),
    }),
  ),
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor came from before a restore: this page starts over, and the phone sends all it holds. */
  restored: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
