import { model, Schema } from 'mongoose';

/** Access that was taken away and must stay away after a restore, which keeps this collection's live rows. */
export interface RevocationDoc {
  /** A digest, so that the row names nobody. */
  _id: string;
  /** Null once it has been lifted. */
  at: number | null;
  /** By the database's clock. Tells a restore which of two copies is newer. The earliest rows lack it. */
  changedAt?: Date;
}

const schema = new Schema<RevocationDoc>({ _id: String, at: Number, changedAt: Date }, { versionKey: false });

export const Revocation = model('Revocation', schema, 'revocations');
