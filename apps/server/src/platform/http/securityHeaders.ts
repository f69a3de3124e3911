import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config';

export function addSecurityHeaders(app: FastifyInstance, { mode }: Config): void {
  const isHttps = mode === 'production';
  const ownAndLocal = ["'self'", 'blob:', 'data:'];
  // Built once. Fastify's plugin for helmet builds it again for every request.
  const setHeaders = helmet({
    strictTransportSecurity: isHttps,
    frameguard: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ownAndLocal,
        mediaSrc: ownAndLocal,
        fontSrc: ownAndLocal,
        connectSrc: ownAndLocal,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    // Phones and browsers would keep wallets and chats on disk. A route that may be kept says so.
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
