import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { refusalBody } from '@lcs/contracts/refusal';
import { clientFrame, type ServerEvent } from '@lcs/contracts/route';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifySchema {
    /** What the reference says of parts that Fastify does not check, such as a streamed body. */
    described?: FastifySchema;
  }
}

export const SESSION_SECURITY = [{ session: [] }];
export const REFUSALS_REPLY = { '4xx': refusalBody };

/** A reply that is a file of one of these types. */
export function fileReply(types: readonly string[]): object {
  return { content: Object.fromEntries(types.map((type) => [type, { schema: z.file() }])) };
}

/** The OpenAPI document at /docs/json and its reader at /docs, made from the routes' schemas. */
export async function serveReference(app: FastifyInstance, events: ServerEvent[]): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Libyan Citizen Services',
        version: '1',
        description:
          'Money is whole dirhams (1 LYD = 1,000). Paths under `/staff/` are for operators. ' +
          'A failure is `{code, message}` with any details: 4xx for a refusal, 5xx for an outage.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { described, ...checked } = route.schema ?? {};
      return jsonSchemaTransform({ ...route, schema: { ...checked, ...described } });
    },
    // Features describe their events after this is registered, so they are read on first use.
    transformObject(document) {
      if (!('openapiObject' in document)) return document.swaggerObject;
      const schemas = Object.fromEntries(
        events.map(({ name, summary, data }) => [name, z.toJSONSchema(data.describe(summary))]),
      );
      schemas.clientFrame = z.toJSONSchema(clientFrame);
      Object.assign(document.openapiObject.components ?? {}, { schemas });
      return document.openapiObject;
    },
  });
  // The reader draws only the rows in sight, so the browser's own search cannot find a route.
  await app.register(swaggerUi, { routePrefix: '/docs', uiConfig: { filter: true } });
}
