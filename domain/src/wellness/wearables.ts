import { z } from 'zod';
import { instantSchema } from '../calendar';

export const WEARABLE_BRANDS = ['fitbit', 'oura', 'withings'] as const;
export const wearableBrandSchema = z.enum(WEARABLE_BRANDS);
export type WearableBrand = z.infer<typeof wearableBrandSchema>;

/** Why the last sync fell short. `refused`: the brand wants something of the member, such as a membership. */
export const SYNC_TROUBLES = ['unreachable', 'refused'] as const;
export type SyncTrouble = (typeof SYNC_TROUBLES)[number];

export const deviceLinkSchema = z.object({
  provider: wearableBrandSchema,
  /** False when this server has no credentials for the brand. */
  available: z.boolean(),
  /** `revoked` is a brand that was disconnected, or never connected. */
  status: z.enum(['connected', 'expired', 'revoked']),
  lastSyncAt: instantSchema.nullable(),
  trouble: z.enum(SYNC_TROUBLES).nullable(),
});
export type DeviceLink = z.infer<typeof deviceLinkSchema>;

/** `GET /devices`, and the reply to connecting or disconnecting. */
export const deviceLinksReplySchema = z.object({ devices: z.array(deviceLinkSchema) });
export type DeviceLinksReply = z.infer<typeof deviceLinksReplySchema>;

/** The link that brings a phone's browser back to the app. */
export const DEVICE_RETURN_URL = 'homesafety://devices';

/** `POST /devices/:provider/authorization` */
export const deviceAuthorizationSchema = z.strictObject({ returnUrl: z.url().max(300) });
export const deviceAuthorizationReplySchema = z.object({ url: z.url() });

/** `POST /devices/:provider/connection`: what the browser brought back to the app. */
export const deviceConsentSchema = z.strictObject({
  code: z.string().min(1).max(2000),
  state: z.string().min(1).max(200),
});
export type DeviceConsent = z.infer<typeof deviceConsentSchema>;
