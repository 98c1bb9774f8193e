import type { Post as SharedPost } from '@home-safety/domain';
import { model, Schema } from 'mongoose';

export interface PostDoc extends SharedPost {
  /** The circle's id, a slash and the phone's id, so that a repeat finds the first. */
  _id: string;
  circleId: string;
}

const schema = new Schema<PostDoc>(
  {
    _id: String,
    circleId: { type: String, required: true },
    id: { type: String, required: true },
    content: Schema.Types.Mixed,
    body: String,
    recipientIds: [String],
    replies: Schema.Types.Mixed,
    createdAt: Number,
  },
  { versionKey: false, id: false },
);
schema.index({ circleId: 1, createdAt: -1, id: -1 });
schema.index({ circleId: 1, recipientIds: 1, createdAt: -1, id: -1 });
schema.index(
  { circleId: 1, 'content.photoKey': 1 },
  { partialFilterExpression: { 'content.photoKey': { $exists: true } } },
);

export const Post = model('Post', schema, 'posts');
