import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL, headers or body: those hold tokens, codes and people's words. */
export function requestLog(log: Logger): RequestHandler {
  return (req, res, next) => {
    const started = performance.now();
    res.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.info({ method: req.method, route: patternOf(req), status: res.statusCode, ms }, 'request');
    });
    next();
  };
}

function patternOf(req: Request): string {
  return (req.route as { path: string } | undefined)?.path ?? 'other';
}
