// Both kinds ship untranspiled or as ES modules. These use Flow or Expo's own Babel plugins.
const NEEDS_BABEL = ['react-native', '@react-native[^/]*', 'expo[^/]*', '@expo[^/]*'];
const NEEDS_ESBUILD = [
  'react-native-[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@formatjs',
  'lucide-react-native',
  'ibantools',
  'quran-meta',
];

const shared = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: {
    [`/node_modules/(${NEEDS_ESBUILD.join('|')})/.*\\.m?[jt]sx?$`]:
      '<rootDir>/src/testing/quickTransform.js',
    '\\.txt$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${[...NEEDS_BABEL, ...NEEDS_ESBUILD].join('|')})/)`],
};

const JOURNEY = '<rootDir>/src/testing/journey';

/** The whole app against a real server. Only a platform's own preset loads its `.android` files. */
function journeyOn(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...shared,
    roots: [JOURNEY],
    transform: { ...shared.transform, ...preset.transform },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Jest ignores the "browser" field, and would load its build for Node.
      '^tus-js-client$': 'tus-js-client/lib.es5/browser/index.js',
    },
    globalSetup: `${JOURNEY}/startServer.mjs`,
    globalTeardown: `${JOURNEY}/stopServer.mjs`,
    setupFilesAfterEnv: [
      `${JOURNEY}/wire.ts`,
      ...shared.setupFilesAfterEnv,
      '<rootDir>/src/testing/natives.ts',
    ],
  };
}

module.exports = {
  projects: [
    {
      ...shared,
      displayName: 'Parts',
      preset: 'jest-expo',
      roots: ['<rootDir>/src'],
      testPathIgnorePatterns: [JOURNEY],
    },
    journeyOn('android'),
    journeyOn('ios'),
  ],
  testTimeout: 120_000,
};
