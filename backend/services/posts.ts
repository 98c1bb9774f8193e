import {
  CircleRefusal,
  type CircleRoster,
  FEED_PAGE_SIZE,
  type FeedPage,
  MAX_POST_REPLIES,
  membershipOf,
  nameInCircle,
  type NewPost,
  type NewReply,
  possibleRecipients,
  type Post as SharedPost,
} from '@home-safety/domain';
import { collectionOf, isDuplicateKey } from '../models/database';
import { Post } from '../models/Post';
import { recordRevocation, revokedAt } from './revocations';

const keyOf = (circleId: string, id: string): string => `${circleId}/${id}`;
const takingBackOf = (circleId: string, id: string): string[] => ['post', circleId, id];
const projection = { _id: 0, circleId: 0 };

/** Matches the posts that `userId` may read now. Turning someone's location switch off hides earlier ones too. */
function readableBy(circle: CircleRoster, userId: string): object {
  if (circle.id === userId) return { circleId: circle.id };
  const member = membershipOf(circle, userId);
  if (!member) throw new CircleRefusal('not_in_circle');
  const addressed = { circleId: circle.id, recipientIds: member.id };
  return member.shareLocation ? addressed : { ...addressed, 'content.type': { $ne: 'location' } };
}

function olderThan(cursor: string): object {
  const [time, id] = cursor.split('.');
  const createdAt = Number(time);
  return { createdAt: { $lte: createdAt }, $nor: [{ createdAt, id: { $gte: id } }] };
}

export async function readFeed(circle: CircleRoster, userId: string, before?: string): Promise<FeedPage> {
  const found = await collectionOf(Post)
    .find(
      { ...readableBy(circle, userId), ...(before && olderThan(before)) },
      { projection, sort: { createdAt: -1, id: -1 }, limit: FEED_PAGE_SIZE + 1 },
    )
    .toArray();
  const posts = found.slice(0, FEED_PAGE_SIZE);
  const last = found.length > FEED_PAGE_SIZE ? posts.at(-1) : undefined;
  return { posts, next: last ? `${last.createdAt}.${last.id}` : null };
}

function findPost(circle: CircleRoster, userId: string, id: string): Promise<SharedPost | null> {
  return collectionOf(Post).findOne(
    { ...readableBy(circle, userId), _id: keyOf(circle.id, id) },
    { projection },
  );
}

export async function readPost(circle: CircleRoster, userId: string, id: string): Promise<SharedPost> {
  const post = await findPost(circle, userId, id);
  if (!post) throw new CircleRefusal('post_unknown');
  return post;
}

export async function sharePost(circle: CircleRoster, draft: NewPost, now: number): Promise<SharedPost> {
  await refuseTakenBack(circle.id, draft.id);
  const post = (await findPost(circle, circle.id, draft.id)) ?? (await storePost(circle, draft, now));
  // Checked again, so that taking it back while it was being stored wins too.
  await refuseTakenBack(circle.id, draft.id);
  return post;
}

async function refuseTakenBack(circleId: string, id: string): Promise<void> {
  if (!(await revokedAt(takingBackOf(circleId, id)))) return;
  await dropPost(circleId, id);
  throw new CircleRefusal('post_unknown');
}

/** Those who left, or lost the location switch, while the post was on its way do not get it. */
async function storePost(circle: CircleRoster, draft: NewPost, now: number): Promise<SharedPost> {
  const recipientIds = possibleRecipients(circle.members, draft.content.type)
    .map(({ id }) => id)
    .filter((id) => draft.recipientIds.includes(id));
  if (recipientIds.length === 0) throw new CircleRefusal('no_recipients');
  const post = { ...draft, recipientIds, replies: [], createdAt: now };
  try {
    await collectionOf(Post).insertOne({ ...post, _id: keyOf(circle.id, post.id), circleId: circle.id });
    return post;
  } catch (error) {
    if (!isDuplicateKey(error)) throw error;
    return readPost(circle, circle.id, post.id);
  }
}

export async function replyToPost(
  circle: CircleRoster,
  { userId, postId, reply }: { userId: string; postId: string; reply: NewReply },
  now: number,
): Promise<SharedPost> {
  const stored = { ...reply, authorId: userId, authorName: nameInCircle(circle, userId), at: now };
  const updated = await collectionOf(Post).findOneAndUpdate(
    {
      ...readableBy(circle, userId),
      _id: keyOf(circle.id, postId),
      'replies.id': { $ne: reply.id },
      [`replies.${MAX_POST_REPLIES - 1}`]: { $exists: false },
    },
    { $push: { replies: stored } },
    { projection, returnDocument: 'after' },
  );
  const post = updated ?? (await readPost(circle, userId, postId));
  if (!post.replies.some(({ id }) => id === reply.id)) throw new CircleRefusal('replies_full');
  return post;
}

/** The revocation keeps a late repeat, or a restored backup, from sharing it again. */
export async function takePostBack(circleId: string, id: string, now: number): Promise<void> {
  await recordRevocation(takingBackOf(circleId, id), now);
  await dropPost(circleId, id);
}

async function dropPost(circleId: string, id: string): Promise<void> {
  await collectionOf(Post).deleteOne({ circleId, _id: keyOf(circleId, id) });
}

export async function reapplyTakingBack(circleId: string): Promise<void> {
  const ids = await collectionOf(Post).distinct('id', { circleId });
  const revoked = await Promise.all(ids.map((id) => revokedAt(takingBackOf(circleId, id))));
  for (const id of ids.filter((_, index) => revoked[index])) await dropPost(circleId, id);
}

export async function feedShowsPhoto(
  circle: CircleRoster,
  userId: string,
  photoKey: string,
): Promise<boolean> {
  const filter = { ...readableBy(circle, userId), 'content.photoKey': photoKey };
  return (await collectionOf(Post).findOne(filter, { projection: { _id: 1 } })) !== null;
}

export async function erasePosts(circleId: string): Promise<void> {
  await collectionOf(Post).deleteMany({ circleId });
}

export async function eraseReplies(circleId: string, authorId: string): Promise<void> {
  await collectionOf(Post).updateMany(
    { circleId, 'replies.authorId': authorId },
    { $pull: { replies: { authorId } } },
  );
}
