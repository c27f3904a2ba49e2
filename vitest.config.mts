import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,backend,dev}/test/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: [
      'backend/test/support/buildSetup.ts',
      'backend/test/support/globalSetup.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
