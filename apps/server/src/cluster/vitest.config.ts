import { defineConfig } from 'vitest/config';
import everyTest from '../../../../vitest.config';

export default defineConfig({
  test: { ...everyTest.test, include: ['apps/server/src/cluster/*.test.ts'], exclude: [] },
});
