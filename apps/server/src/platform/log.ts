import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

/** Logs name the route and the fault, never a header, query, body or row: those hold secrets. */
export function createLog(config: Config, destination?: DestinationStream): Logger {
  return pino(
    {
      level: config.logLevel,
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        err: (error: NodeJS.ErrnoException) => ({ code: error.code, stack: error.stack }),
      },
    },
    destination,
  );
}
