import express, { type Router } from 'express';
import type { Authority } from './authority';

export interface Interruption {
  /** Tested against the request's path, query and body. */
  when: RegExp;
  /** The reply to give in place of the real one. */
  reply?: { status: number; body?: unknown; headers?: Record<string, string> };
  /** Runs before the reply, so that a test can act while a call is under way. */
  meanwhile?: () => Promise<unknown>;
}

export interface BrandStandIn<Records> {
  router: Router;
  authority: Authority;
  /** The member's records, in the brand's own format. Tests replace them. */
  records: Records;
  pageSize: number;
  interruptions: Interruption[];
}

export function brandStandIn<Records>(authority: Authority, records: Records): BrandStandIn<Records> {
  const standIn: BrandStandIn<Records> = {
    router: express.Router(),
    authority,
    records,
    pageSize: 25,
    interruptions: [],
  };
  standIn.router.use(express.json(), express.urlencoded(), async (req, res, next) => {
    const call = `${req.url} ${JSON.stringify(req.body ?? {})}`;
    const { reply, meanwhile } = standIn.interruptions.find(({ when }) => when.test(call)) ?? {};
    await meanwhile?.();
    if (!reply) return next();
    res
      .status(reply.status)
      .set(reply.headers ?? {})
      .send(reply.body);
  });
  standIn.router.use(authority.consentPages());
  return standIn;
}

export function pageOf<T>(all: T[], size: number, cursor: unknown): { items: T[]; next: number | undefined } {
  const start = Number(cursor ?? 0);
  return {
    items: all.slice(start, start + size),
    next: start + size < all.length ? start + size : undefined,
  };
}
