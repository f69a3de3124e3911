import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import colors from './assets/brand/colors.json';
import ar from './locales/ar.json';
import en from './locales/en.json';

const APP_ID = 'ly.citizenservices.app';
const SPLASH_WIDTH = 112;

const isRelease = process.env.APP_ENV === 'production';
const apiUrl = process.env.API_URL || undefined;
const mapsKey = process.env.GOOGLE_MAPS_KEY || undefined;

if (isRelease && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
  throw new Error('A release build needs API_URL to be an https address.');
}

/** Expo's template and the libraries declare these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system's pickers hand over the one file that the user chose.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Reminders are local, but expo-notifications always prepares both platforms for vendor push. */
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

const withCleartextRule: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] = `${!isRelease}`;
    return mod;
  });

const picture = (name: string): string => `./assets/brand/${name}.png`;

const config: ExpoConfig = {
  // It also names the Xcode project. Arabic phones show the name in locales/ar.json.
  name: en.android.app_name,
  slug: 'libyan-citizen-services',
  scheme: 'lcs',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: picture('icon'),
  locales: { ar: './locales/ar.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APP_ID,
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
    allowBackup: false,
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
    // On Android the system's camera app records the video, and its sound.
    ['expo-camera', { recordAudioAndroid: false }],
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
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

// Added before the libraries' plugins, these two have the last word.
export default withCleartextRule(withoutRemotePush(config));
