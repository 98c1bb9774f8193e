import { z } from 'zod';
import { anyone } from '../services/access';
import { currentEpoch } from '../services/cursors';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { circleRoutes } from './circle';
import { mediaRoutes } from './media';
import { openApiDocument } from './openApi';
import { recordRoutes } from './records';
import { defineRoute, type Route } from './route';
import { wearableRoutes } from './wearables';

let document: Record<string, unknown> | undefined;

/** Every route that the server answers. */
export const routes: readonly Route[] = [
  ...circleRoutes,
  ...recordRoutes,
  ...mediaRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...wearableRoutes,
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Answers 200 while the database can be read',
    access: anyone,
    reply: z.object({ ok: z.boolean() }),
    handle: async () => ({ ok: Boolean(await currentEpoch()) }),
  }),
  defineRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'This document',
    access: anyone,
    reply: z.record(z.string(), z.unknown()),
    handle: (): Record<string, unknown> => (document ??= openApiDocument(routes)),
  }),
];
