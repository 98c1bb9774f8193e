import type { CircleState } from '@home-safety/domain';
import { model, Schema } from 'mongoose';

/** One document holds a circle's people and its help board, so that one read checks access and answers. */
export interface CircleDoc extends Omit<CircleState, 'id'> {
  /** The owner's account id. */
  _id: string;
  /** Copied from the owner's account, in the transaction that changes it there. */
  planEndsAt: number | null;
  locked: boolean;
  /** Everyone who has ever joined, so that erasure finds all that they wrote. */
  joinedIds: string[];
  /** Rises with every change. A write succeeds only against the value that it read. */
  changedAt: number;
}

// The shapes of members and requests are declared in the domain, whose rules alone write them.
const schema = new Schema<CircleDoc>(
  {
    _id: String,
    ownerName: { type: String, required: true },
    planEndsAt: Number,
    locked: Boolean,
    joinedIds: { type: [String], index: true },
    changedAt: Number,
    members: Schema.Types.Mixed,
    requests: Schema.Types.Mixed,
  },
  { versionKey: false },
);
schema.index(
  { 'members.inviteCode': 1 },
  { unique: true, partialFilterExpression: { 'members.inviteCode': { $exists: true } } },
);

export const Circle = model('Circle', schema, 'circles');
