export default {
  testRunner: 'vitest',
  vitest: { configFile: 'scripts/mutation/vitest.config.ts', related: false },
  mutate: ['apps/server/src/ledger/*.ts', '!**/*.test.ts'],
  ignorePatterns: ['/apps/mobile', '/apps/console', '/docs', '/e2e', '/dist', '/.cache', '/.data'],
  disableTypeChecks: false,
  tempDirName: '.cache/stryker',
  reporters: ['clear-text', 'progress', 'json'],
  clearTextReporter: { logTests: false, reportTests: false },
  jsonReporter: { fileName: '.cache/mutation.json' },
  // A busy machine must not pass for a mutant that hangs.
  timeoutMS: 20_000,
};
