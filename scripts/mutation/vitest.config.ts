import { defineConfig } from 'vitest/config';
import usual from '../../vitest.config';
import { PARTS } from './parts.mjs';

export default defineConfig({
  test: {
    ...usual.test,
    include: [PARTS[process.env.MUTATED_PART].tests],
    globalSetup: [],
    // Many mutants hang, and each costs this long.
    testTimeout: 5000,
    provide: { clusterFolder: process.env.CLUSTER_FOLDER },
  },
});
