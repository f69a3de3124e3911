import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

const ignore = (): void => undefined;

/** pino's own output ends the process on a full disk, and freezes it on a pipe that nobody reads. */
export function standardOutput(): DestinationStream {
  const { stdout } = process;
  if (!stdout.listeners('error').includes(ignore)) stdout.on('error', ignore);
  return { write: (line) => stdout.writableLength < MAX_UNWRITTEN_BYTES && stdout.write(line) };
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
