import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ROOT } from './lib/shell.mjs';

const APP = join(ROOT, 'apps/mobile');
const RELEASE = {
  APP_ENV: 'production',
  API_URL: 'https://lcs.example',
  GOOGLE_MAPS_KEY: 'maps-key',
};
const ANDROID = 'android/app/src/main';
const IOS = 'ios/CitizenServices';

const scratch = mkdtempSync(join(tmpdir(), 'lcs-prebuild-'));
const read = (path) => readFileSync(join(scratch, path), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const expo = (args, env) =>
  promisify(execFile)(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: scratch,
    env: { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });

beforeAll(async () => {
  for (const path of ['app.config.ts', 'package.json', 'locales', 'assets/brand'])
    cpSync(join(APP, path), join(scratch, path), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
  await expo(['prebuild', '--no-install'], RELEASE);
}, 180_000);

afterAll(() => rmSync(scratch, { recursive: true }));

/** Prebuild resizes each picture, so the two are compared as thumbnails. */
async function expectPicture(path, name) {
  const [made, drawn] = await Promise.all(
    [path, `assets/brand/${name}.png`].map((each) =>
      sharp(join(scratch, each)).flatten().resize(16, 16).greyscale().raw().toBuffer(),
    ),
  );
  expect(Math.max(...made.map((shade, at) => Math.abs(shade - drawn[at])))).toBeLessThan(32);
}

describe('the Android release', () => {
  const manifest = () => read(`${ANDROID}/AndroidManifest.xml`);

  it('asks only for what the app uses, counting what its libraries declare', () => {
    const { dependencies } = JSON.parse(read('package.json'));
    const ofLibraries = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(join(scratch, path)))
      .map(read);
    const named = (text, suffix = '') =>
      captures(text, RegExp(`<uses-permission\\s+android:name="[\\w.]+\\.(\\w+)"${suffix}`, 'g'));
    const removed = named(manifest(), '[^>]*tools:node="remove"');
    const declared = new Set(named([manifest(), ...ofLibraries].join()));

    expect([...declared].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    'android:usesCleartextTraffic="false"',
    'android:supportsRtl="true"',
    'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
    'android:name="com.google.android.geo.API_KEY" android:value="maps-key"',
  ])('has %s', (setting) => {
    expect(manifest()).toContain(setting);
  });

  it('opens only its own links', () => {
    expect(captures(manifest(), /android:scheme="(.+?)"/g).sort()).toEqual(['https', 'lcs']);
  });

  it('has its Arabic name, its icon and its splash screen', async () => {
    expect(read(`${ANDROID}/res/values-b+ar/strings.xml`)).toContain('خدمات المواطن');
    expect(read(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
    await expectPicture(`${ANDROID}/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`, 'adaptive');
    expect(read(`${ANDROID}/res/values/styles.xml`)).toContain('@drawable/splashscreen_logo');
    expect(readdirSync(join(scratch, ANDROID, 'res/drawable-night-xxxhdpi'))).toContain(
      'splashscreen_logo.png',
    );
  });
});

describe('the iOS release', () => {
  const plist = () => read(`${IOS}/Info.plist`);
  const REASONS = [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];

  it('asks only for what the app uses', () => {
    const asked = captures(plist(), /<key>(\w+UsageDescription)</g);
    // The development launcher's, which a build step takes out of a release.
    expect(asked.filter((key) => key !== 'NSLocalNetworkUsageDescription').sort()).toEqual(REASONS);
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain('Strip Local Network Keys');
    expect(plist()).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it.each([
    ['ar', /^[^a-z]*\p{Script=Arabic}[^a-z]*$/iu],
    ['en', /^[ -~]+$/],
  ])('gives each reason in %s', (language, wording) => {
    const strings = read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of ['CFBundleDisplayName', ...REASONS])
      expect(captures(strings, RegExp(`${key}"? = "(.*)";`, 'g'))).toEqual([
        expect.stringMatching(wording),
      ]);
  });

  it('has no entitlement, no background work and no cleartext', () => {
    expect(read(`${IOS}/CitizenServices.entitlements`)).not.toContain('<key>');
    expect(plist()).not.toContain('UIBackgroundModes');
    expect(captures(plist(), /<key>NSAllows\w+<\/key>\s*<(\w+)/g)).toEqual(['false', 'false']);
  });

  it('has its icon and its splash screen', async () => {
    await expectPicture(
      `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
      'icon',
    );
    await expectPicture(`${IOS}/Images.xcassets/SplashScreenLogo.imageset/image@3x.png`, 'splash');
  });
});

it('never asks for a push token', () => {
  const asking = readdirSync(join(APP, 'src'), { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .filter((path) => /PushToken/.test(readFileSync(join(APP, 'src', path), 'utf8')));
  expect(asking).toEqual([]);
});

it('keeps the web app’s base path out of the phone builds', async () => {
  const { stdout } = await expo(['config', '--json', '--type', 'public'], RELEASE);
  expect(JSON.parse(stdout).experiments?.baseUrl).toBeUndefined();
});

it.each(['', 'http://lcs.example', 'https://'])('refuses a release for "%s"', async (API_URL) => {
  await expect(expo(['config'], { ...RELEASE, API_URL })).rejects.toThrow('an https address');
});
