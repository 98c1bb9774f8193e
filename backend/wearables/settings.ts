import { WEARABLE_BRANDS, type WearableBrand } from '@home-safety/domain';
import { z } from 'zod';

export const FITBIT_SCOPES = {
  steps: 'https://www.googleapis.com/auth/googlehealth.activity_and_fitness.readonly',
  sleep: 'https://www.googleapis.com/auth/googlehealth.sleep.readonly',
  weight: 'https://www.googleapis.com/auth/googlehealth.health_metrics_and_measurements.readonly',
};

const DEFAULTS = {
  fitbit: {
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    revokeUrl: 'https://oauth2.googleapis.com/revoke',
    apiUrl: 'https://health.googleapis.com',
    scope: Object.values(FITBIT_SCOPES).join(' '),
  },
  oura: {
    authorizeUrl: 'https://cloud.ouraring.com/oauth/authorize',
    // The token address in Oura's documentation is reported to refuse newly registered apps.
    tokenUrl: 'https://moi.ouraring.com/oauth/v2/ext/oauth-token',
    revokeUrl: 'https://moi.ouraring.com/oauth/v2/ext/oauth-revoke',
    apiUrl: 'https://api.ouraring.com',
    scope: 'daily',
  },
  withings: {
    authorizeUrl: 'https://account.withings.com/oauth2_user/authorize2',
    tokenUrl: 'https://wbsapi.withings.net/v2/oauth2',
    revokeUrl: 'https://wbsapi.withings.net/v2/oauth2',
    apiUrl: 'https://wbsapi.withings.net',
    scope: 'user.metrics,user.activity',
  },
};

export type BrandSettings = (typeof DEFAULTS)[WearableBrand] & { clientId: string; clientSecret: string };

/** A brand with no credentials is absent. */
export type WearableSettings = Partial<Record<WearableBrand, BrandSettings>>;

export function readWearableSettings(env: Record<string, string | undefined>): WearableSettings {
  const settings: WearableSettings = {};
  for (const brand of WEARABLE_BRANDS) {
    const prefix = brand.toUpperCase();
    const [clientId, clientSecret] = [env[`${prefix}_CLIENT_ID`], env[`${prefix}_CLIENT_SECRET`]];
    if (!clientId && !clientSecret) continue;
    if (!clientId || !clientSecret)
      throw new Error(`Set both ${prefix}_CLIENT_ID and ${prefix}_CLIENT_SECRET, or neither.`);
    const address = (name: string, standard: string): string => {
      const url = env[`${prefix}_${name}`] || standard;
      if (!z.url().safeParse(url).success) throw new Error(`${prefix}_${name} must be a full address.`);
      return url;
    };
    settings[brand] = {
      clientId,
      clientSecret,
      authorizeUrl: address('AUTHORIZE_URL', DEFAULTS[brand].authorizeUrl),
      tokenUrl: address('TOKEN_URL', DEFAULTS[brand].tokenUrl),
      revokeUrl: address('REVOKE_URL', DEFAULTS[brand].revokeUrl),
      apiUrl: address('API_URL', DEFAULTS[brand].apiUrl),
      scope: env[`${prefix}_SCOPE`] || DEFAULTS[brand].scope,
    };
  }
  return settings;
}
