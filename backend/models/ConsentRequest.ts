import type { WearableBrand } from '@home-safety/domain';
import { model, Schema } from 'mongoose';

/** A member is at a brand's consent page. */
export interface ConsentRequestDoc {
  /** A digest of the OAuth `state`. */
  _id: string;
  owner: string;
  provider: WearableBrand;
  returnUrl: string;
  codeVerifier: string;
  expiresAt: Date;
}

const schema = new Schema<ConsentRequestDoc>(
  {
    _id: String,
    owner: String,
    provider: String,
    returnUrl: String,
    codeVerifier: String,
    expiresAt: Date,
  },
  { versionKey: false },
);
schema.index({ owner: 1 });
schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0 });

export const ConsentRequest = model('ConsentRequest', schema, 'deviceConsents');
