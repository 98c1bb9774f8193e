import { model, Schema } from 'mongoose';

export const DATABASE_INFO_ID = 'database';

export interface DatabaseInfoDoc {
  _id: string;
  /** The version of the stored format. */
  format: number;
  /** Part of every cursor. A restore changes it. */
  epoch: string;
  /** Local modes: a digest of the password that the demo accounts were given. */
  seededWith?: string;
}

const schema = new Schema<DatabaseInfoDoc>(
  { _id: String, format: Number, epoch: String, seededWith: String },
  { versionKey: false },
);

export const DatabaseInfo = model('DatabaseInfo', schema, 'databaseInfo');
