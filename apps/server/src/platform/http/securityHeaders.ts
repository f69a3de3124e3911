import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

export async function addSecurityHeaders(app: FastifyInstance, { mode }: Config): Promise<void> {
  const isHttps = mode === 'production';
  const ownAndLocal = ["'self'", 'blob:', 'data:'];
  await app.register(helmet, {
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
}
