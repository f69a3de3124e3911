import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import websocket from '@fastify/websocket';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { SOCKET_PROTOCOL } from '@lcs/contracts/route';
import { HOUR_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Registry } from 'prom-client';
import type { ZodType } from 'zod';
import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Db } from '../database/tables';
import type { Hub } from '../realtime/hub';
import { sendRefusal } from './errors';
import { checkInput } from './input';
import { serveMetrics } from './metrics';
import { sharedRateWindows } from './rateWindows';
import { serveReference } from './reference';
import { replySerializer } from './replies';
import { addSecurityHeaders } from './securityHeaders';
import { serveWebApps } from './webApps';

const MAX_JSON_BYTES = 64 * 1024;
const MAX_SOCKET_FRAME_BYTES = 1024;
const SILENT_SENDER_MS = MINUTE_MS;
/** The largest upload, on a slow link. */
const WHOLE_REQUEST_MS = HOUR_MS;

interface Needs {
  config: Config;
  log: FastifyBaseLogger;
  hub: Hub;
  db: Db;
  clock: Clock;
  metrics: Registry;
}

export async function createHttpServer({
  config,
  log,
  hub,
  db,
  clock,
  metrics,
}: Needs): Promise<FastifyInstance> {
  const { tls, tlsProxy, metricsPort } = config;
  const https = tls && { cert: await readFile(tls.certFile), key: await readFile(tls.keyFile) };
  const app = Fastify({
    // Spread, so that the instance has one type with or without TLS.
    ...({ https } as object),
    trustProxy: tlsProxy,
    loggerInstance: log,
    connectionTimeout: SILENT_SENDER_MS,
    requestTimeout: WHOLE_REQUEST_MS,
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendRefusal,
    forceCloseConnections: 'idle',
    // Requests on open connections are still served while closing, so no reply lacks a `code`.
    return503OnClosing: false,
  });
  // The timeout is for a caller who went silent, not for one who waits while we work.
  app.server.on('request', (request, response) =>
    response.on('timeout', () => (!request.complete || response.headersSent) && request.destroy()),
  );
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  checkInput(app);
  app.setSerializerCompiler<ZodType>(({ schema }) => replySerializer(schema));

  addSecurityHeaders(app, config);
  if (metricsPort !== undefined) serveMetrics(app, metrics, metricsPort);
  await serveReference(app, hub.events);
  await app.register(multipart);
  await app.register(fastifyStatic, { serve: false });
  await app.register(rateLimit, {
    global: false,
    store: sharedRateWindows(db, clock),
    // By then the caller is known.
    hook: 'preValidation',
    // An IPv6 /64 counts as one address, since one phone holds all of it.
    keyGenerator: (request) => request.viewer?.id ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('rate_limited', { retryAfterSec: Math.ceil(ttl / 1000) }),
  });
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_FRAME_BYTES, handleProtocols: () => SOCKET_PROTOCOL },
  });
  if (config.webRoot) await serveWebApps(app, config.webRoot);
  return app;
}
