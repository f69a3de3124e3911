import { defineConfig } from 'vitest/config';
import usual from '../../vitest.config';

export default defineConfig({
  test: {
    ...usual.test,
    include: ['apps/server/src/ledger/*.test.ts'],
    globalSetup: [],
    provide: { clusterFolder: process.env.CLUSTER_FOLDER },
  },
});
