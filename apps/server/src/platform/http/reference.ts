import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { ServerEvent } from '@lcs/contracts/route';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** The OpenAPI document at /docs/json and its reader at /docs, made from the routes' schemas. */
export async function serveReference(app: FastifyInstance, events: ServerEvent[]): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Libyan Citizen Services',
        version: '1',
        description:
          'Money is whole dirhams (1 LYD = 1,000). The WebSocket at `/ws` sends `{event, data}` frames, ' +
          'listed under Schemas.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    // Features describe their events after this is registered, so they are read on first use.
    transformObject(document) {
      if (!('openapiObject' in document)) return document.swaggerObject;
      const schemas = Object.fromEntries(
        events.map(({ name, summary, data }) => [name, z.toJSONSchema(data.describe(summary))]),
      );
      Object.assign(document.openapiObject.components ?? {}, { schemas });
      return document.openapiObject;
    },
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
}
