import { model, Schema } from 'mongoose';

/** Access that was taken away and must stay away after a restore, which keeps this collection's live rows. */
export interface RevocationDoc {
  /** A digest, so that the row names nobody. */
  _id: string;
  /** Null once it has been lifted. */
  at: number | null;
}

const schema = new Schema<RevocationDoc>({ _id: String, at: Number }, { versionKey: false });

export const Revocation = model('Revocation', schema, 'revocations');
