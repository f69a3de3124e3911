import type { FastifyRequest } from 'fastify';
import { destination as logFile, pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** pino's own default ends the process when its output goes to a disk that is full. */
function standardOutput(): DestinationStream {
  return logFile({ sync: true, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => undefined);
}

/** Logs name the route and the fault, never a header, query, body or row: those hold secrets. */
export function createLog(config: Config, destination = standardOutput()): Logger {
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
