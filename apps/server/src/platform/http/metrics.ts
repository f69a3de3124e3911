import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, type Registry } from 'prom-client';

const OUTCOMES: Record<number, string> = { 2: 'paid', 4: 'refused', 5: 'failed' };

/** Prometheus metrics on a port of their own, which only this machine can reach. */
export function serveMetrics(app: FastifyInstance, registry: Registry, port: number): void {
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const payments = new Counter({
    name: 'payments_total',
    help: "Users' payments, by how they ended",
    labelNames: ['route', 'outcome'],
    registers: [registry],
  });
  const sockets = new Gauge({
    name: 'open_sockets',
    help: 'Connected apps and consoles',
    registers: [registry],
  });

  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? '',
      status: reply.statusCode,
    };
    durations.observe(labels, reply.elapsedTime / 1000);
    if (request.routeOptions.config.isPayment)
      payments.inc({ route: labels.route, outcome: OUTCOMES[Math.floor(labels.status / 100)] });
    done();
  });

  const server = createServer((_request, response) => {
    sockets.set(app.websocketServer.clients.size);
    void registry.metrics().then(
      (text) => response.setHeader('content-type', registry.contentType).end(text),
      () => response.writeHead(503).end(),
    );
  });
  app.addHook(
    'onReady',
    async () => void (await once(server.listen(port, '127.0.0.1'), 'listening')),
  );
  app.addHook('onClose', async () => void server.close().closeAllConnections());
}
