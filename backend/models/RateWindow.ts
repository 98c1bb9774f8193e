import { model, Schema } from 'mongoose';

export interface RateWindowDoc {
  /** A keyed digest of the limit, the caller and the window. */
  _id: string;
  hits: number;
  endsAt: Date;
}

const schema = new Schema<RateWindowDoc>(
  { _id: String, hits: Number, endsAt: { type: Date, expires: 0 } },
  { versionKey: false, writeConcern: { w: 1 } },
);

export const RateWindow = model('RateWindow', schema, 'rateWindows');
