import {
  type AnyKind,
  MAX_PUSH_BYTES,
  MAX_RECORDS_PER_PUSH,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  recordKinds,
} from '@home-safety/domain';
import { z } from 'zod';
import { ownPlan } from '../services/access';
import { pullChanges } from '../services/changes';
import { pushRecords } from '../services/records';
import { defineRoute, type Route } from './route';

function pullRoute(kind?: AnyKind): Route {
  return defineRoute({
    method: 'get',
    path: `/${kind?.name ?? 'changes'}`,
    summary: `A page of the member's ${kind?.name ?? 'records of every kind'}, in the order they changed`,
    access: ownPlan,
    query: pullQuerySchema,
    reply: pullReplySchema,
    handle: ({ viewer, query }) => pullChanges(viewer.id, query.since, kind?.name),
  });
}

function pushRoute(kind: AnyKind): Route {
  return defineRoute({
    method: 'post',
    path: `/${kind.name}`,
    summary: `Merge ${kind.name} into the member's records, with a result for each`,
    access: ownPlan,
    body: pushRequestSchema,
    reply: pushReplySchema,
    maxBodyBytes: MAX_PUSH_BYTES,
    document: { body: z.object({ records: z.array(kind.schema).min(1).max(MAX_RECORDS_PER_PUSH) }) },
    handle: ({ viewer, body }) => pushRecords(viewer.id, kind, body.records),
  });
}

export const recordRoutes = [
  pullRoute(),
  ...recordKinds.flatMap((kind) => [pullRoute(kind), pushRoute(kind)]),
];
