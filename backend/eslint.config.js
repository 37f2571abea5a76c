import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/tests/**'],
  message: 'Production code must work without dev/ and tests/.',
};
const HTTP_IMPORTS = {
  group: ['express', '**/routes/**', '**/controllers/**', '**/middleware/**'],
  message: 'Imports run from routes to controllers to services.',
};
const DATABASE_IMPORTS = { group: ['drizzle-orm', '**/db/**'], message: 'Queries belong in a service.' };
const POOL_TRANSACTION = { object: 'database', property: 'transaction', message: 'Use runTransaction.' };

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig([
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-properties': ['error', POOL_TRANSACTION],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  { files: ['src/commands/**', 'dev/**', 'tests/support/**', 'benchmarks/**'], rules: { 'no-console': 'off' } },
  { files: ['index.js', 'app.js', 'src/**'], rules: restrictImports(DEV_IMPORTS) },
  { files: ['src/{services,records,jobs,gateways,utils}/**'], rules: restrictImports(DEV_IMPORTS, HTTP_IMPORTS) },
  { files: ['src/{routes,controllers}/**'], rules: restrictImports(DEV_IMPORTS, DATABASE_IMPORTS) },
]);
