import type { ExpoConfig } from 'expo/config';

const APP_ID = 'ly.citizenservices.app';
const mapsKey = process.env.GOOGLE_MAPS_KEY;

const config: ExpoConfig = {
  name: 'خدمات المواطن',
  slug: 'libyan-citizen-services',
  scheme: 'lcs',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, allowBackup: false },
  web: { output: 'single', lang: 'ar' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
  ],
  extra: {
    hasMapsKey: Boolean(mapsKey),
    apiUrl: process.env.API_URL,
    isRelease: process.env.APP_ENV === 'production',
  },
};

export default config;
