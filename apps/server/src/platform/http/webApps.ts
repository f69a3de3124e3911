import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '@lcs/contracts/refusal';
import type { FastifyInstance } from 'fastify';

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

/** Serves the built phone app at /app/ and the staff console at /console/. */
export async function serveWebApps(app: FastifyInstance, webRoot: string): Promise<void> {
  for (const name of ['app', 'console']) {
    const root = join(webRoot, name);
    await app.register(
      async (scope) => {
        await scope.register(fastifyStatic, {
          root,
          preCompressed: true,
          cacheControl: false,
          setHeaders: (reply, path) => {
            // The home screen's address has no trailing slash, which a worker's scope would miss.
            reply.header('service-worker-allowed', `/${name}`);
            reply.header(
              'cache-control',
              HASHED_FILE.test(path.slice(root.length))
                ? 'max-age=31536000, immutable'
                : 'no-cache',
            );
          },
        });
        // Any path that is not a file is one of the app's own screens.
        scope.setNotFoundHandler((request, reply) => {
          if (extname(new URL(request.url, 'http://host').pathname)) throw notFound();
          return reply.code(200).sendFile('index.html');
        });
      },
      { prefix: `/${name}` },
    );
  }
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
}
