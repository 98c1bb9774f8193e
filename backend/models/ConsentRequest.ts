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
    owner: { type: String, index: true },
    provider: String,
    returnUrl: String,
    codeVerifier: String,
    expiresAt: { type: Date, expires: 0 },
  },
  { versionKey: false },
);

export const ConsentRequest = model('ConsentRequest', schema, 'deviceConsents');
