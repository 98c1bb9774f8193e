import { model, Schema } from 'mongoose';

export interface StoredRecordDoc {
  /** `owner/kind/id` */
  _id: string;
  owner: string;
  kind: string;
  revision: number;
  /** The record as JSON text, which keeps every key and character exactly as the phone wrote it. */
  json: string;
}

const schema = new Schema<StoredRecordDoc>(
  { _id: String, owner: String, kind: String, revision: Number, json: String },
  { versionKey: false },
);
schema.index({ owner: 1, revision: 1 });
schema.index({ owner: 1, kind: 1, revision: 1 });

export const StoredRecord = model('StoredRecord', schema, 'records');
