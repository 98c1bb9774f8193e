import { model, Schema } from 'mongoose';

export interface PlanCodeDoc {
  /** A digest of the code, so that a backup holds no usable one. */
  _id: string;
  days: number;
  usedBy: string | null;
}

const schema = new Schema<PlanCodeDoc>(
  {
    _id: String,
    days: { type: Number, required: true },
    usedBy: { type: String, default: null, index: true },
  },
  { versionKey: false },
);

export const PlanCode = model('PlanCode', schema, 'planCodes');
