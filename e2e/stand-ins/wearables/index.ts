import { WEARABLE_BRANDS } from '@home-safety/domain';
import express, { type Express } from 'express';
import { CLIENT } from './authority';
import { fitbitStandIn } from './fitbit';
import { ouraStandIn } from './oura';
import { withingsStandIn } from './withings';

export interface WearableStandIns {
  app: Express;
  fitbit: ReturnType<typeof fitbitStandIn>;
  oura: ReturnType<typeof ouraStandIn>;
  withings: ReturnType<typeof withingsStandIn>;
}

/** The three brands in one app, each under its own name. */
export function wearableStandIns(): WearableStandIns {
  const brands = { fitbit: fitbitStandIn(), oura: ouraStandIn(), withings: withingsStandIn() };
  const app = express();
  for (const brand of WEARABLE_BRANDS) app.use(`/${brand}`, brands[brand].router);
  return { app, ...brands };
}

/** The backend's settings for stand-ins that are served at `url`. */
export function wearableStandInSettings(url: string): Record<string, string> {
  return Object.fromEntries(
    WEARABLE_BRANDS.flatMap((brand) =>
      Object.entries({
        CLIENT_ID: CLIENT.id,
        CLIENT_SECRET: CLIENT.secret,
        AUTHORIZE_URL: `${url}/${brand}/authorize`,
        TOKEN_URL: `${url}/${brand}/token`,
        REVOKE_URL: `${url}/${brand}/revoke`,
        API_URL: `${url}/${brand}`,
      }).map(([name, value]) => [`${brand.toUpperCase()}_${name}`, value]),
    ),
  );
}
