import { model, Schema } from 'mongoose';

export interface AccountDoc {
  _id: string;
  email: string;
  displayName: string;
  /** Empty when a restore lost the password. A reset link sets a new one. */
  passwordHash: string;
  createdAt: number;
  planEndsAt: number | null;
  deletionRequestedAt: number | null;
  /** Set once erasure has begun, after which deletion cannot be canceled. */
  erasing?: boolean;
  /** Kept here so that one read checks the session, the lock and the plan, and one write ends them all. */
  sessions: { id: string; expiresAt: number }[];
  reset?: { digest: string; expiresAt: number };
}

const schema = new Schema<AccountDoc>(
  {
    _id: String,
    email: { type: String, required: true, unique: true },
    displayName: { type: String, required: true },
    passwordHash: { type: String, required: true },
    createdAt: { type: Number, required: true },
    planEndsAt: { type: Number, default: null },
    deletionRequestedAt: { type: Number, default: null },
    erasing: Boolean,
    sessions: [new Schema({ id: String, expiresAt: Number }, { _id: false })],
    reset: new Schema({ digest: String, expiresAt: Number }, { _id: false }),
  },
  { versionKey: false },
);
schema.index({ deletionRequestedAt: 1 }, { partialFilterExpression: { deletionRequestedAt: { $gte: 0 } } });

export const Account = model('Account', schema, 'accounts');
