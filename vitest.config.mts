import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const BUNDLE_TEST = 'test/project/releaseBundles.test.ts';
/** Each worker can fill a pool of 20 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    globalSetup: [
      'backend/test/support/buildSetup.ts',
      'backend/test/support/globalSetup.ts',
    ],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // Projects start in name order, so the slowest file runs beside all the others.
    projects: [
      {
        test: { name: 'bundles', include: [BUNDLE_TEST], testTimeout: 60_000 },
      },
      {
        test: {
          name: 'node',
          include: [
            '{contract,backend,dev}/test/**/*.test.ts',
            'test/**/*.test.ts',
          ],
          exclude: [BUNDLE_TEST],
          // Each file has its own database. Sharing modules saves loading the server again.
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
