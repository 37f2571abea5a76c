import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { globalSetup: './tests/support/globalSetup.js', testTimeout: 30_000, hookTimeout: 30_000, restoreMocks: true },
});
