import { PARTS } from './parts.mjs';

const part = process.env.MUTATED_PART;

export default {
  testRunner: 'vitest',
  vitest: { configFile: 'scripts/mutation/vitest.config.ts', related: false },
  mutate: [PARTS[part].sources, '!**/*.test.ts'],
  ignorePatterns: ['/apps/mobile', '/apps/console', '/docs', '/e2e', '/dist', '/.cache', '/.data'],
  disableTypeChecks: false,
  tempDirName: '.cache/stryker',
  reporters: ['clear-text', 'progress', 'json'],
  clearTextReporter: { logTests: false, reportTests: false },
  jsonReporter: { fileName: `.cache/mutation/${part}.json` },
  // A busy machine must not pass for a mutant that hangs.
  timeoutMS: 20_000,
};
