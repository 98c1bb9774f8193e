import express, { type Express } from 'express';
import type { Context } from './context';
import { answerErrors, notFound } from './middleware/errors';
import { requestLog } from './middleware/requestLog';
import { appPolicy, securityHeaders } from './middleware/security';
import { webPages } from './middleware/webPages';
import { routes } from './routes';
import { handlerFor } from './routes/serve';

export function createApp(context: Context): Express {
  const { settings, log } = context;
  const app = express().disable('x-powered-by').disable('etag').set('trust proxy', settings.trustedProxies);
  app.use(requestLog(log), securityHeaders(settings));
  for (const route of routes) app[route.method](route.path, handlerFor(route, context));
  if (settings.appDir) app.use('/app', appPolicy(settings), webPages(settings.appDir));
  if (settings.websiteDir) app.use(webPages(settings.websiteDir));
  app.use((_req, _res, next) => next(notFound()));
  app.use(answerErrors(log));
  return app;
}
