import { fieldMessages } from '@home-safety/domain';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { jsonBodyReader } from '../middleware/jsonBody';
import { limiterFor, type RateLimit, WRITE_LIMIT } from '../middleware/rateLimits';
import { run } from '../middleware/run';
import { authorize } from '../services/access';
import { Refusal } from '../services/refusal';
import type { Route } from './route';

export const DEFAULT_BODY_BYTES = 64_000;

const nothing = z.strictObject({});

export function limitsOf(route: Route): readonly RateLimit[] {
  return route.limits ?? (route.method === 'get' ? [] : [WRITE_LIMIT]);
}

/** Session, input, rate limits, the access rule and the handler, in that order. */
export function handlerFor(route: Route, context: Context): RequestHandler {
  const readJson = jsonBodyReader(route.maxBodyBytes ?? DEFAULT_BODY_BYTES);
  const limiters = limitsOf(route).map((limit) => limiterFor(limit, context));
  return async (req, res) => {
    const now = context.settings.clock();
    res.setHeader('Cache-Control', 'no-store');
    const { viewer, input, grant } = await authorize(route.access, {
      token: req.headers.authorization?.replace(/^Bearer /i, '') ?? '',
      now,
      context,
      async readInput(caller) {
        if (route.method !== 'get') await readJson(req, res);
        const params = parse(route.params ?? nothing, req.params);
        const query = parse(route.query ?? nothing, req.query);
        const body = parse(route.body ?? nothing, req.body ?? {});
        Object.assign(res.locals, { viewerId: caller?.id, body });
        for (const limiter of limiters) await run(limiter, req, res);
        return { params, query, body };
      },
    });
    const reply = await route.handle({ ...input, viewer, grant, now, context, req, res });
    if (!res.headersSent) res.json(reply ?? {});
  };
}

const NOT_UNDERSTOOD = "Something in that request isn't right. Please check it and try again.";

/** A schema's own messages are kept. Zod's defaults are for programmers, and can quote the input. */
function parse<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const { error = parsed.error } = schema.safeParse(value, { error: () => NOT_UNDERSTOOD });
  const fields = Object.fromEntries(Object.entries(fieldMessages(error)).slice(-20));
  throw new Refusal(400, 'invalid_input', error.issues[0]?.message ?? NOT_UNDERSTOOD, { fields });
}
