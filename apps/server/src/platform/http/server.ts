import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import websocket from '@fastify/websocket';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { SOCKET_PROTOCOL } from '@lcs/contracts/route';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';
import type { Config } from '../config';
import type { Hub } from '../realtime/hub';
import { sendRefusal } from './errors';
import { serveReference } from './reference';
import { replySerializer } from './replies';
import { serveWebApps } from './webApps';

const MAX_JSON_BYTES = 64 * 1024;
const MAX_SOCKET_FRAME_BYTES = 1024;

export async function createHttpServer(
  config: Config,
  log: FastifyBaseLogger,
  hub: Hub,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendRefusal,
    forceCloseConnections: 'idle',
  });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  app.setValidatorCompiler<ZodType>(({ schema, httpPart }) => (input) => {
    const parsed = schema.safeParse(input ?? {}, { reportInput: true });
    if (parsed.success) return { value: parsed.data };
    return { error: httpPart === 'params' ? notFound() : parsed.error };
  });
  app.setSerializerCompiler<ZodType>(({ schema }) => replySerializer(schema));

  await serveReference(app, hub.events);
  await app.register(multipart);
  await app.register(fastifyStatic, { serve: false, root: config.dataDir });
  await app.register(rateLimit, {
    global: false,
    // By then the caller is known.
    hook: 'preValidation',
    keyGenerator: (request) => request.viewer?.id ?? request.ip,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('rate_limited', { retryAfterSec: Math.ceil(ttl / 1000) }),
  });
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_FRAME_BYTES, handleProtocols: () => SOCKET_PROTOCOL },
  });
  if (config.webRoot) await serveWebApps(app, config.webRoot);
  return app;
}
