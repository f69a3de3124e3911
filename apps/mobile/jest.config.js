// These ship untranspiled or as ES modules.
const NEEDS_BABEL = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@formatjs',
  'lucide-react-native',
  'sonner-native',
  'ibantools',
  'quran-meta',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest', '\\.txt$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [`/node_modules/(?!(${NEEDS_BABEL.join('|')})/)`],
  testTimeout: 60_000,
};
