import {
  deviceAuthorizationReplySchema,
  deviceAuthorizationSchema,
  deviceConsentSchema,
  deviceLinksReplySchema,
  wearableBrandSchema,
} from '@home-safety/domain';
import { z } from 'zod';
import { anyone, ownPlan } from '../services/access';
import { addressInApp, beginConsent, CONSENT_EXPIRED, finishConsent } from '../services/wearableConsent';
import { disconnectDevice, listDevices } from '../services/wearableLinks';
import { startFirstSync } from '../services/wearableSync';
import { defineRoute, type Route } from './route';

const params = z.strictObject({ provider: wearableBrandSchema });

const CONNECTING_LIMIT = { name: 'connecting devices', max: 40, minutes: 15, per: 'account' } as const;

export const wearableRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/devices',
    summary: "Each wearable brand, and the state of the member's link to it",
    access: ownPlan,
    reply: deviceLinksReplySchema,
    handle: ({ viewer, context }) => listDevices(viewer.id, context),
  }),

  defineRoute({
    method: 'post',
    path: '/devices/:provider/authorization',
    summary: "Begin connecting: the address of the brand's consent page",
    access: ownPlan,
    params,
    body: deviceAuthorizationSchema,
    reply: deviceAuthorizationReplySchema,
    limits: [CONNECTING_LIMIT],
    handle: async ({ viewer, params: { provider }, body, context, now }) => ({
      url: await beginConsent({ owner: viewer.id, brand: provider, context, now }, body.returnUrl),
    }),
  }),

  defineRoute({
    method: 'get',
    path: '/devices/:provider/callback',
    summary: 'Where a brand sends the browser after consent. Redirects to the app',
    access: anyone,
    params,
    // Brands add parameters of their own, which are ignored.
    query: z.object(deviceConsentSchema.shape).partial(),
    document: { replyType: 'text/plain' },
    async handle({ params: { provider }, query, now, res }) {
      const address = await addressInApp(provider, query, now);
      if (address) res.redirect(address);
      // 200, since Withings tries the bare address before it will register it.
      else res.type('text').send(CONSENT_EXPIRED);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/devices/:provider/connection',
    summary: 'Finish connecting, with the code that the browser brought back',
    access: ownPlan,
    params,
    body: deviceConsentSchema,
    reply: deviceLinksReplySchema,
    limits: [CONNECTING_LIMIT],
    async handle({ viewer, params: { provider }, body, context, now }) {
      await finishConsent({ owner: viewer.id, brand: provider, context, now }, body);
      startFirstSync(viewer.id, provider, context);
      return listDevices(viewer.id, context);
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/devices/:provider',
    summary: 'Disconnect a brand. Readings that were synced stay',
    access: ownPlan,
    params,
    reply: deviceLinksReplySchema,
    async handle({ viewer, params: { provider }, context, now }) {
      await disconnectDevice(viewer.id, provider, context, now);
      return listDevices(viewer.id, context);
    },
  }),
];
