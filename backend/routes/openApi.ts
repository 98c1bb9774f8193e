import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { apiErrorSchema } from '@home-safety/domain';
import { z } from 'zod';
import type { Route } from './route';
import { limitsOf } from './serve';

const JSON_TYPE = 'application/json';
const refusalSchema = apiErrorSchema.meta({ id: 'Refusal' });

export function openApiDocument(routes: readonly Route[]): Record<string, unknown> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(operationOf(route));
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Senior Home Safety', version: '1.0.0' },
  });
  return { ...document };
}

function operationOf(route: Route): RouteConfig {
  const { body = route.body, bodyType = JSON_TYPE, replyType } = route.document ?? {};
  const limits = limitsOf(route).map(
    ({ name, max, minutes, per }) => `Limit on ${name}: ${max} in ${minutes} min, per ${per}.`,
  );
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: [`Who may call it: ${route.access.name}.`, ...limits].join('\n\n'),
    security: route.access.signedIn ? [{ session: [] }] : [],
    request: {
      params: route.params as z.ZodObject | undefined,
      query: route.query as z.ZodObject | undefined,
      body: body && { content: { [bodyType]: { schema: body } } },
    },
    responses: {
      200: {
        description: 'Done',
        content: replyType ? { [replyType]: {} } : { [JSON_TYPE]: { schema: route.reply ?? z.object({}) } },
      },
      default: { description: 'Refused', content: { [JSON_TYPE]: { schema: refusalSchema } } },
    },
  };
}
