import { availableParallelism } from 'node:os';
import { configDefaults, defineConfig } from 'vitest/config';

// PostgreSQL allows 100 connections by default. A test file opens up to 12, and 11 more for each server that it starts.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    exclude: [...configDefaults.exclude, 'tests/integration/**'],
    globalSetup: './tests/support/globalSetup.js',
    maxWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
    testTimeout: 30_000,
    hookTimeout: 30_000,
    restoreMocks: true,
  },
});
