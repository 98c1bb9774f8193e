import { z } from 'zod';
import { instantSchema, MINUTE_MS } from '../calendar';
import { circleQuerySchema, MAX_CIRCLE_MEMBERS } from './people';
import { postContentSchema, type PostType } from './postContent';
import { phoneMadeIdSchema, remarkSchema, requiredText, typedText } from './shared';

export const FEED_PAGE_SIZE = 20;
const MAX_POST_TEXT = 280;
export const MAX_POST_REPLIES = 50;
const LOCATION_FRESH_MS = 15 * MINUTE_MS;

/** `POST /posts` */
export const newPostSchema = z.strictObject({
  id: phoneMadeIdSchema,
  content: postContentSchema,
  /** The member's own words; may be empty. */
  body: typedText(MAX_POST_TEXT),
  /** Ids of people in the circle, not of accounts: someone who joins again starts with an empty feed. */
  recipientIds: z.array(phoneMadeIdSchema).min(1, 'Choose at least one person.').max(MAX_CIRCLE_MEMBERS),
});
export type NewPost = z.infer<typeof newPostSchema>;

/** `POST /posts/:id/replies` */
export const newReplySchema = z.strictObject({
  id: phoneMadeIdSchema,
  body: requiredText(MAX_POST_TEXT, 'Type your reply first.'),
});
export type NewReply = z.infer<typeof newReplySchema>;

export const postSchema = z.object({
  ...newPostSchema.shape,
  replies: z.array(remarkSchema),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;
export type PostReply = Post['replies'][number];

/** `GET /posts`. `before` is an earlier page's `next`. */
export const feedQuerySchema = circleQuerySchema.extend({
  before: z
    .string()
    .regex(/^\d{1,15}\.[\w-]{8,64}$/)
    .optional(),
});

export const feedPageSchema = z.object({ posts: z.array(postSchema), next: z.string().nullable() });
export type FeedPage = z.infer<typeof feedPageSchema>;

/** Who can be sent a post of this type now. The composer offers these, and the server checks again. */
export function possibleRecipients<P extends { status: string; shareLocation: boolean }>(
  people: readonly P[],
  type: PostType,
): P[] {
  return people.filter(
    ({ status, shareLocation }) => status === 'active' && (type !== 'location' || shareLocation),
  );
}

/** A location that has waited this long is sent only after the member confirms it again. */
export function locationNeedsConfirming(post: NewPost, confirmedAt: number, now: number): boolean {
  return post.content.type === 'location' && Math.abs(now - confirmedAt) > LOCATION_FRESH_MS;
}
