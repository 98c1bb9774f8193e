import type { SyncTrouble, WearableBrand } from '@home-safety/domain';
import { model, Schema } from 'mongoose';

export interface WearableLinkDoc {
  _id: string;
  owner: string;
  provider: WearableBrand;
  /** Disconnecting deletes the document. */
  status: 'connected' | 'expired';
  /** Encrypted. Empty once the link has expired. */
  tokens: string;
  accessExpiresAt: number;
  connectedAt: number;
  /** The last sync in which every call succeeded. */
  lastSyncAt: number | null;
  trouble: SyncTrouble | null;
  failures: number;
  /** While a sync runs, this is when its lease ends. */
  nextSyncAt: number;
  /** Names the one sync that may refresh the tokens and write. */
  lease: string | null;
}

const schema = new Schema<WearableLinkDoc>(
  {
    _id: String,
    owner: String,
    provider: String,
    status: String,
    tokens: String,
    accessExpiresAt: Number,
    connectedAt: Number,
    lastSyncAt: Number,
    trouble: String,
    failures: Number,
    nextSyncAt: Number,
    lease: String,
  },
  { versionKey: false },
);
schema.index({ owner: 1 });
schema.index({ status: 1, nextSyncAt: 1 });

export const WearableLink = model('WearableLink', schema, 'deviceLinks');

export function linkIdOf(owner: string, provider: WearableBrand): string {
  return `${owner}/${provider}`;
}
