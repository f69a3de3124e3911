import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import colors from './assets/brand/colors.json';
import ar from './locales/ar.json';
import en from './locales/en.json';
import { version } from './package.json';

const APP_ID = 'ly.citizenservices.app';
const SPLASH_WIDTH = 112;

const isRelease = process.env.APP_ENV === 'production';
const apiUrl = process.env.API_URL || undefined;
const mapsKey = process.env.GOOGLE_MAPS_KEY || undefined;
const appStoreId = process.env.APP_STORE_ID || undefined;

if (isRelease && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
  throw new Error('A release build needs API_URL to be an https address.');
}

/** The server's web addresses open the app, once its `.well-known` files vouch for this build. */
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

/** Expo's template and the libraries declare these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system's pickers hand over the one file that the user chose.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // For noticing screenshots. Blocking them needs nothing.
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.WRITE_CONTACTS',
  'android.permission.ACCESS_WIFI_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

/** Notifications are local, but expo-notifications always prepares both platforms for vendor push. */
const withoutRemotePush: ConfigPlugin = (base) =>
  withAndroidManifest(
    withEntitlementsPlist(base, (mod) => {
      delete mod.modResults['aps-environment'];
      return mod;
    }),
    (mod) => {
      const application = getMainApplicationOrThrow(mod.modResults);
      addMetaDataItemToMainApplication(
        application,
        'firebase_messaging_auto_init_enabled',
        'false',
      );
      return mod;
    },
  );

const withApplicationRules: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    application.$['android:usesCleartextTraffic'] = `${!isRelease}`;
    // Without this, a library that allows backups stops the manifest merge.
    application.$['tools:replace'] = 'android:allowBackup';
    return mod;
  });

/**
 * The compressor's MP3 libraries, under the GPL and the LGPL. It still compiles against them, and
 * only its audio calls, which the app never makes, would load them.
 */
const MP3_LIBRARIES = [
  { group: 'com.github.kaushik-naik', module: 'TAndroidLame', classes: 'com.naman14.androidlame' },
  { group: 'javazoom', module: 'jlayer', classes: 'javazoom' },
];

const withoutMp3Libraries: ConfigPlugin = (base) =>
  withAppBuildGradle(base, (mod) => {
    const rules = MP3_LIBRARIES.map(
      ({ group, module }) => `    exclude group: '${group}', module: '${module}'\n`,
    );
    const block = `\nconfigurations.configureEach {\n${rules.join('')}}\n`;
    if (!mod.modResults.contents.includes(block)) mod.modResults.contents += block;
    return mod;
  });

// R8 refuses to shrink an app that names a class it cannot find.
const extraProguardRules = MP3_LIBRARIES.map(({ classes }) => `-dontwarn ${classes}.**`).join('\n');

/** Apple wants a reason for each of these that any library calls. All concern the app's own data. */
const API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const picture = (name: string): string => `./assets/brand/${name}.png`;

const config: ExpoConfig = {
  // It also names the Xcode project. Arabic phones show the name in locales/ar.json.
  name: en.android.app_name,
  slug: 'libyan-citizen-services',
  scheme: 'lcs',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: picture('icon'),
  locales: { ar: './locales/ar.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    appStoreUrl: appStoreId && `https://apps.apple.com/app/id${appStoreId}`,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
    infoPlist: {
      ...en.ios,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
  },
  android: {
    package: APP_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_ID}`,
    allowBackup: false,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/app/' }],
          },
        ]
      : undefined,
    // For the secure store's fingerprint check.
    permissions: ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'],
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: picture('adaptive'),
      monochromeImage: picture('adaptive'),
      backgroundColor: colors.accent,
    },
  },
  web: { output: 'single', lang: 'ar', name: ar.android.app_name, favicon: picture('favicon') },
  // Only the web build sets this. Expo would put it in the paths of the phones' assets too.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { android: { extraProguardRules } }],
    // On Android the system's camera app records the video, and its sound.
    ['expo-camera', { recordAudioAndroid: false }],
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // A driver on duty is followed behind other apps, which needs no "always" permission.
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    ['expo-notifications', { icon: picture('notification'), color: colors.accent }],
    // Keeps the secrets out of a transfer to a new phone, which `allowBackup` does not govern.
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: picture('splash'),
        imageWidth: SPLASH_WIDTH,
        backgroundColor: colors.page,
        dark: { image: picture('splashDark'), backgroundColor: colors.darkPage },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
  ],
  extra: { hasMapsKey: Boolean(mapsKey), apiUrl, isRelease },
};

// Added before the libraries' plugins, these have the last word.
export default withApplicationRules(withoutRemotePush(withoutMp3Libraries(config)));
