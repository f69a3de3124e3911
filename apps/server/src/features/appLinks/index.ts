import { APP_ID, appLinkRoutes } from '@lcs/contracts/api/appLinks';
import { LINK_ROOT } from '@lcs/contracts/links';
import type { Context } from '../../context';

export function appLinks({ http, config: { androidCertificates, appleTeamId } }: Context): void {
  http.handle(appLinkRoutes.android, async () =>
    androidCertificates
      ? [
          {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
              namespace: 'android_app',
              package_name: APP_ID,
              sha256_cert_fingerprints: androidCertificates,
            },
          },
        ]
      : [],
  );
  http.handle(appLinkRoutes.apple, async () => ({
    applinks: {
      details: appleTeamId
        ? [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': `/${LINK_ROOT}/*` }] }]
        : [],
    },
  }));
}
