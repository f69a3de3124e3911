import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/lib/programs.mjs';
import { ROOT } from './scripts/lib/shell.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: join(ROOT, 'e2e/support/globalSetup.ts'),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Africa/Tripoli',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
});
