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

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: {
    [`/node_modules/(${NEEDS_ESBUILD.join('|')})/.*\\.m?[jt]sx?$`]:
      '<rootDir>/src/testing/quickTransform.js',
    '\\.txt$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${[...NEEDS_BABEL, ...NEEDS_ESBUILD].join('|')})/)`],
  testTimeout: 120_000,
};
