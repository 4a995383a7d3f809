import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Each file has a server and a database of its own, and PostgreSQL's connections are limited.
  test: { testTimeout: 60_000, hookTimeout: 120_000, maxWorkers: 3 },
});
