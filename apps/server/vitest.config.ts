import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    globalSetup: 'dev/testing/prepareWorkers.ts',
    // Each worker has a server and a database of its own, and PostgreSQL's connections are limited.
    maxWorkers: 3,
    // Loading Nest afresh for each file would take longer than most files' tests.
    isolate: false,
    restoreMocks: true,
  },
});
