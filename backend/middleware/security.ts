import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet, { contentSecurityPolicy } from 'helmet';
import { Refusal } from '../services/refusal';
import type { Settings } from '../settings';

const SELF = "'self'";
const NONE = "'none'";

const BASE_POLICY = { defaultSrc: [SELF], baseUri: [NONE], objectSrc: [NONE], frameAncestors: [NONE] };

export function securityHeaders(settings: Settings): RequestHandler[] {
  const secure = settings.tls !== undefined || settings.trustedProxies.length > 0;
  const headers = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: BASE_POLICY },
    strictTransportSecurity: secure,
    // The web build connects a wearable in a pop-up, which must be able to answer its opener.
    crossOriginOpenerPolicy: false,
    xFrameOptions: { action: 'deny' },
  });
  const allowList = cors({ origin: settings.corsOrigins, maxAge: 7200, exposedHeaders: ['Retry-After'] });
  return [headers, ...(secure ? [requireTls] : []), ...(settings.corsOrigins.length > 0 ? [allowList] : [])];
}

/** A load balancer's own check of `/health` is the one plain request allowed. */
const requireTls: RequestHandler = (req, _res, next) => {
  if (req.secure || req.path === '/health') next();
  else next(new Refusal(403, 'https_needed', 'Please use the https:// address.'));
};

/** react-native-web writes its styles inline, and photos on the device are `blob:` or `data:` addresses. */
export function appPolicy({ labelsUrl, sentryDsn }: Settings): RequestHandler {
  const outside = [labelsUrl, sentryDsn].flatMap((url) => (url ? [new URL(url).origin] : []));
  return contentSecurityPolicy({
    useDefaults: false,
    directives: {
      ...BASE_POLICY,
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      frameSrc: [SELF, 'blob:'],
      connectSrc: [SELF, 'blob:', 'data:', ...outside],
    },
  });
}
