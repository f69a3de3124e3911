import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { APP_ID } from '@lcs/contracts/api/appLinks';
import { LINK_ROOT } from '@lcs/contracts/links';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { nativeLibraries } from './lib/nativeLibraries.mjs';
import { ROOT } from './lib/shell.mjs';

const APP = join(ROOT, 'apps/mobile');
const RELEASE = {
  APP_ENV: 'production',
  API_URL: 'https://lcs.example',
  GOOGLE_MAPS_KEY: 'maps-key',
};
const ANDROID = 'android/app/src/main';
const IOS = 'ios/CitizenServices';

const libraries = nativeLibraries();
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
    const ofLibraries = libraries.map(({ androidManifest }) => androidManifest);
    const named = (text, suffix = '') =>
      captures(text, RegExp(`<uses-permission\\s+android:name="[\\w.]+\\.(\\w+)"${suffix}`, 'g'));
    const removed = named(manifest(), '[^>]*tools:node="remove"');
    const declared = new Set(named([manifest(), ...ofLibraries].join()));

    expect([...declared].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // Android 14 ends the app without it, as soon as expo-screen-capture loads.
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it.each([
    'android:allowBackup="false"',
    'tools:replace="android:allowBackup"',
    'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    'android:usesCleartextTraffic="false"',
    'android:supportsRtl="true"',
    'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
    'android:name="com.google.android.geo.API_KEY" android:value="maps-key"',
  ])('has %s', (setting) => {
    expect(manifest()).toContain(setting);
  });

  it("opens its own links, and the server's addresses under the app's path", () => {
    const [activity] = captures(manifest(), /<activity(.+)<\/activity>/gs);
    expect(captures(activity, /<data (.+?)\/>/g)).toEqual([
      'android:scheme="lcs"',
      `android:scheme="https" android:host="lcs.example" android:pathPrefix="/${LINK_ROOT}/"`,
    ]);
    expect(activity).toContain('android:autoVerify="true"');
    expect(read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
  });

  it('has no library whose manifest disputes a setting of the application', () => {
    const disputing = libraries.filter(({ androidManifest }) =>
      /<application\s[^>]*android:/.test(androidManifest),
    );
    expect(disputing.map(({ name }) => name)).toEqual([]);
  });

  it('has no library that needs a newer Android, or the old architecture', () => {
    const versions = read('node_modules/react-native/gradle/libs.versions.toml');
    const [ours] = captures(versions, /minSdk = "(\d+)"/g).map(Number);
    const unfit = libraries.filter(
      ({ gradle, isExpoModule, hasCodegen }) =>
        !(isExpoModule || hasCodegen) ||
        captures(gradle, /minSdk\w*\W+(\d+)/gi).some((theirs) => Number(theirs) > ours),
    );
    expect(unfit.map(({ name }) => name)).toEqual([]);
    expect(read('android/gradle.properties')).toContain('newArchEnabled=true');
  });

  it("ships without the compressor's MP3 libraries, which only its audio code names", () => {
    const { gradle } = libraries.find(({ name }) => name === 'react-native-compressor');
    const left = captures(read('android/app/build.gradle'), /exclude group: (.+)/g);
    expect(left.map((rule) => rule.replaceAll("'", '').replace(', module: ', ':'))).toEqual(
      captures(gradle, /implementation '(\S*(?:Lame|jlayer)):/g),
    );
    expect(read('android/app/proguard-rules.pro')).toContain('-dontwarn com.naman14.androidlame');

    const source = 'node_modules/react-native-compressor/android/src/main/java';
    const naming = readdirSync(join(scratch, source), { recursive: true }).filter(
      (path) => path.endsWith('.kt') && /androidlame|javazoom/.test(read(`${source}/${path}`)),
    );
    expect(naming).toEqual([expect.stringMatching(/AudioCompressor\.kt$/)]);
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
  const calledFor = (calls) =>
    Object.keys(calls).filter((key) =>
      libraries.some(({ appleCode }) => calls[key].test(appleCode)),
    );
  // Apple refuses an upload whose code names one of these with no reason, even if it never runs.
  const REASONS = calledFor({
    NSBluetoothAlwaysUsageDescription: /CBCentralManager/,
    NSCalendarsFullAccessUsageDescription: /EKEventStore/,
    NSCameraUsageDescription: /AVCaptureDevice/,
    NSContactsUsageDescription: /CNContactStore/,
    NSFaceIDUsageDescription: /LAContext/,
    NSLocationAlwaysAndWhenInUseUsageDescription: /requestAlwaysAuthorization/,
    NSLocationWhenInUseUsageDescription: /CLLocationManager/,
    NSMicrophoneUsageDescription: /RecordPermission|AVMediaTypeAudio|for: \.audio/,
    NSMotionUsageDescription: /CMMotionActivityManager/,
    NSPhotoLibraryAddUsageDescription: /ToSavedPhotosAlbum|UIActivityViewController/,
    NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
    NSSpeechRecognitionUsageDescription: /SFSpeechRecognizer/,
    NSUserTrackingUsageDescription: /ATTrackingManager/,
  });

  it("gives a reason for all that its libraries' code names, and for nothing else", () => {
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

  it('declares, in its privacy manifest, each kind of call that Apple wants a reason for', () => {
    const called = calledFor({
      ActiveKeyboards: /activeInputModes/,
      DiskSpace: /volumeAvailableCapacity|systemFreeSize|statfs/i,
      FileTimestamp: /(creation|modification)Date|getattrlist/i,
      SystemBootTime: /systemUptime|mach_absolute_time/,
      UserDefaults: /UserDefaults/,
    });
    const manifest = read(`${IOS}/PrivacyInfo.xcprivacy`);
    expect(called).toContain('UserDefaults');
    expect(captures(manifest, /APICategory(\w+)/g)).toEqual(expect.arrayContaining(called));
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });

  it('has no library that needs a newer iOS', () => {
    const project = read(`${IOS}.xcodeproj/project.pbxproj`);
    const ours = Math.min(...captures(project, /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g));
    const unfit = libraries.filter(({ podspec }) =>
      captures(podspec, /:ios\W+(\d+\.\d+)/g).some((theirs) => Number(theirs) > ours),
    );
    expect([ours > 0, unfit.map(({ name }) => name)]).toEqual([true, []]);
  });

  it("has one entitlement, for the server's addresses", () => {
    const entitlements = read(`${IOS}/CitizenServices.entitlements`);
    expect(captures(entitlements, /<(?:key|string)>(.+)<\//g)).toEqual([
      'com.apple.developer.associated-domains',
      'applinks:lcs.example',
    ]);
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toMatch(
      RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APP_ID}"?;`),
    );
  });

  it('works in the background for a driver and for news, and allows no cleartext', () => {
    const [modes] = captures(plist(), /UIBackgroundModes<\/key>(.+?)<\/array>/gs);
    expect(captures(modes, /<string>(\w+)/g).sort()).toEqual(['fetch', 'location', 'processing']);
    expect(plist()).toContain('com.expo.modules.backgroundtask.processing');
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
