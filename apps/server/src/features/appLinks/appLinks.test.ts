import { appLinkRoutes } from '@lcs/contracts/api/appLinks';
import { expect, it } from 'vitest';
import { standInConfig } from '../../platform/config';
import { sharedWorld } from '../../testing/world';

const PLAY = Array(32).fill('AB').join(':');
const UPLOAD = Array(32).fill('0F').join(':');

const { androidCertificates, appleTeamId } = standInConfig({
  ANDROID_CERT_SHA256: `${PLAY}, ${UPLOAD.toLowerCase()}`,
  APPLE_TEAM_ID: 'A1B2C3D4E5',
});
const world = sharedWorld({ androidCertificates, appleTeamId });

/** As the phones do: with no session, and following no redirect. */
async function read({ path }) {
  const reply = await fetch(`${world.origin}${path}`, { redirect: 'error' });
  expect(reply.headers.get('content-type')).toMatch(/^application\/json/);
  return reply.json();
}

it('vouches for the Android app under each of its certificates', async () => {
  expect(await read(appLinkRoutes.android)).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'ly.citizenservices.app',
        sha256_cert_fingerprints: [PLAY, UPLOAD],
      },
    },
  ]);
});

it("gives the iOS app the app's addresses, and leaves the console's to the browser", async () => {
  expect((await read(appLinkRoutes.apple)).applinks.details).toEqual([
    { appIDs: ['A1B2C3D4E5.ly.citizenservices.app'], components: [{ '/': '/app/*' }] },
  ]);
});

it.each([
  ['ANDROID_CERT_SHA256', Array(20).fill('AB').join(':')],
  ['APPLE_TEAM_ID', 'ly.citizenservices.app'],
])('refuses to start with a wrong %s', (name, value) => {
  expect(() => standInConfig({ [name]: value })).toThrow(name);
});
