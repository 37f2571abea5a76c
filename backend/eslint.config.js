import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/tests/**'],
  message: 'Production code must work without dev/ and tests/.',
};
const STARTUP_IMPORTS = {
  group: ['../**/app.js', '../**/startServer.js'],
  message: 'app.js and startServer.js are above every layer.',
};
const HTTP_IMPORTS = {
  group: ['express', '**/routes/**', '**/controllers/**', '**/middleware/**'],
  message: 'HTTP belongs in routes, controllers and middleware.',
};
const DATABASE_IMPORTS = { group: ['drizzle-orm', '**/db/**'], message: 'Queries belong in a service.' };
const POOL_TRANSACTION = { object: 'database', property: 'transaction', message: 'Use runTransaction.' };

// The directories of src/, from the highest layer to the lowest. None imports from a layer above its own.
const LAYERS = [
  ['commands', 'routes', 'socket', 'jobs'],
  ['controllers', 'middleware'],
  ['records', 'exports'],
  ['services'],
  ['gateways', 'db', 'config', 'locales', 'utils'],
];
const HTTP_DIRECTORIES = ['routes', 'controllers', 'middleware'];
const DIRECTORIES_WITHOUT_QUERIES = ['routes', 'controllers'];

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

function createDirectoryConfig(directory, higherDirectories) {
  const patterns = [DEV_IMPORTS, STARTUP_IMPORTS];
  for (const higherDirectory of higherDirectories) {
    patterns.push({
      group: [`../**/${higherDirectory}/**`],
      message: `${directory}/ must not import ${higherDirectory}/, which is in a higher layer.`,
    });
  }
  if (!HTTP_DIRECTORIES.includes(directory)) {
    patterns.push(HTTP_IMPORTS);
  }
  if (DIRECTORIES_WITHOUT_QUERIES.includes(directory)) {
    patterns.push(DATABASE_IMPORTS);
  }
  return { files: [`src/${directory}/**`], rules: restrictImports(...patterns) };
}

const layerConfigs = LAYERS.flatMap((directories, layerIndex) => {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  return directories.map((directory) => createDirectoryConfig(directory, higherDirectories));
});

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
  {
    name: 'Code that also runs on a phone',
    files: ['shared/**'],
    rules: {
      ...restrictImports({ regex: String.raw`^(?!\./)`, message: 'The app bundles shared/ alone.' }),
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'Intl', 'process'],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' }],
    },
  },
  ...layerConfigs,
]);
