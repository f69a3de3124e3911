import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { appBoundaries } from './eslint.app.config.mjs';
import { hermesLimits } from './eslint.hermes.config.mjs';
import { serverBoundaries } from './eslint.server.config.mjs';

const TESTS = ['**/*.test.*', 'e2e/**', 'apps/mobile/src/testing/**'];

function forbidImports(files, ...patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    '.cache',
    'test-results',
    'apps/mobile/{android,ios,assets}',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
      react: { version: '19' },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type check covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/assets/'] }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['e2e/**', 'apps/server/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: { Buffer: 'readonly' } },
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  forbidImports(['packages/contracts/**'], {
    group: ['@lcs/*'],
    message: 'Contracts stand alone.',
  }),
  serverBoundaries,
  appBoundaries,
  hermesLimits,
  forbidImports(['apps/mobile/src/**'], {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon from lucide-react-native/icons/NAME.',
  }),
);
