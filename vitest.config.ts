import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,apps/console}/src/**/*.test.ts', 'scripts/**/*.test.ts'],
    // `npm run test:cluster` runs these.
    exclude: ['apps/server/src/cluster/**'],
    globalSetup: 'apps/server/src/testing/globalSetup.ts',
    // Loading the server anew for each file would cost more than most files' tests.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    unstubGlobals: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
