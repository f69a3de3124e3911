import { z } from 'zod';
import { route } from '../route';

/** The phone app's id in both stores. */
export const APP_ID = 'ly.citizenservices.app';

/** The phones read these two to decide whether this server's addresses may open the app. */
export const appLinkRoutes = {
  android: route({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: 'Which Android app may open these addresses. Empty until its certificate is set',
    isPublic: true,
    reply: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  }),
  apple: route({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'Which iOS app may open these addresses. It names none until its team is set',
    isPublic: true,
    reply: z.object({
      applinks: z.object({
        details: z.array(
          z.object({
            appIDs: z.array(z.string()),
            components: z.array(z.object({ '/': z.string() })),
          }),
        ),
      }),
    }),
  }),
};
