import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context';
import type { RateLimit } from '../middleware/rateLimits';
import type { AccessRule } from '../services/access';
import type { Viewer } from '../services/sessions';

export interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

export interface RouteCall<Caller, Grant> {
  viewer: Caller;
  /** What the access rule looked up. */
  grant: Grant;
  now: number;
  context: Context;
  /** For uploads, files and redirects. A handler that answers by itself returns nothing. */
  req: Request;
  res: Response;
}

/** One declaration drives access, parsing, rate limits, the OpenAPI document and the tests of every route. */
export interface Route<
  Caller extends Viewer | undefined = Viewer | undefined,
  Grant = unknown,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Reply = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express's form: `/posts/:id`. */
  path: string;
  summary: string;
  access: AccessRule<Caller, Grant, NoInfer<RouteInput<Params, Query, Body>>>;
  params?: z.ZodType<Params>;
  /** Without one, any query is refused. */
  query?: z.ZodType<Query>;
  /** Without one, any body but `{}` is refused. */
  body?: z.ZodType<Body>;
  /** Types the handler's result and documents it. Without one, the reply is `{}`. */
  reply?: z.ZodType<Reply>;
  limits?: readonly RateLimit[];
  maxBodyBytes?: number;
  /** What the OpenAPI document shows where the schemas above do not say it all. */
  document?: { body?: z.ZodType; bodyType?: string; replyType?: string };
  handle(call: RouteInput<Params, Query, Body> & RouteCall<Caller, Grant>): NoInfer<Reply | Promise<Reply>>;
}

export function defineRoute<
  Caller extends Viewer | undefined,
  Grant,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Reply = void,
>(route: Route<Caller, Grant, Params, Query, Body, Reply>): Route {
  return route;
}
