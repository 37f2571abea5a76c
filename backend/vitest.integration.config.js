import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

// These tests need Linux, with nginx and openssl in PATH.
export default defineConfig({ test: { ...baseConfig.test, include: ['tests/integration/*.test.js'], exclude: [] } });
