import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    dir: 'dev/browser',
    globalSetup: 'dev/browser/startPreview.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxConcurrency: 2,
    expect: { poll: { timeout: 15_000 } },
  },
});
