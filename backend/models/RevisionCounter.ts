import { model, Schema } from 'mongoose';

/** One for each owner. Only transactions write it: mixing in plain writes stalls a busy document. */
export interface RevisionCounterDoc {
  _id: string;
  revision: number;
}

const schema = new Schema<RevisionCounterDoc>({ _id: String, revision: Number }, { versionKey: false });

export const RevisionCounter = model('RevisionCounter', schema, 'revisionCounters');
