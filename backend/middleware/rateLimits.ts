import { MINUTE_MS } from '@home-safety/domain';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Context } from '../context';
import { mongoRateStore } from '../services/rateCounts';
import { Refusal } from '../services/refusal';

/** Routes that list the same limit share its count. */
export interface RateLimit {
  name: string;
  max: number;
  minutes: number;
  /** `account` falls back to the address for a caller who is not signed in. `email` is the body's. */
  per: 'account' | 'address' | 'email' | 'email and address';
  /** Counts only refused requests, such as wrong guesses at a code. */
  failuresOnly?: boolean;
}

/** Applies to every write whose route names no limits of its own. */
export const WRITE_LIMIT: RateLimit = { name: 'writes', max: 1200, minutes: 1, per: 'account' };

export function limiterFor(limit: RateLimit, { settings, keys, log }: Context): RequestHandler {
  const windowMs = limit.minutes * MINUTE_MS;
  const store = mongoRateStore(limit.name, windowMs, keys.rateLimits, settings.clock);
  const wait = limit.minutes === 1 ? 'a minute' : `${limit.minutes} minutes`;
  return rateLimit({
    windowMs,
    limit: Math.ceil(limit.max * settings.rateLimitScale),
    store: {
      ...store,
      // Runs after the reply has gone, where nothing else would catch a failure.
      decrement: (caller) =>
        Promise.resolve(store.decrement(caller)).catch((err: unknown) => log.warn({ err }, 'rate count')),
    },
    skipSuccessfulRequests: limit.failuresOnly,
    standardHeaders: false,
    legacyHeaders: false,
    validate: false,
    keyGenerator: (req, res) => callerOf(limit, req, res),
    handler: (_req, res, next) => {
      res.set('Retry-After', String(Math.ceil((windowMs - (settings.clock() % windowMs)) / 1000)));
      next(new Refusal(429, 'too_many_tries', `That was too many tries. Please wait ${wait} and try again.`));
    },
  });
}

function callerOf({ per }: RateLimit, req: Request, res: Response): string {
  const address = ipKeyGenerator(req.ip ?? '');
  if (per === 'address') return address;
  if (per === 'account') return (res.locals.viewerId as string | undefined) ?? address;
  const { email } = res.locals.body as { email: string };
  return per === 'email' ? email : `${email} ${address}`;
}
