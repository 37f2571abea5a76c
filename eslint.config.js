const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const restrictImports = (...directories) => [
  'error',
  {
    paths: ['@expo/vector-icons', 'date-fns', 'date-fns/locale'].map((name) => ({
      name,
      message: 'Import by path: the package index adds every module to the bundle.',
    })),
    patterns: [{ regex: `^[./]+/(${directories.join('|')})(/|$)`, message: 'See the layers in docs/architecture.md.' }],
  },
];

module.exports = defineConfig([
  globalIgnores(['backend/', '**/dist/', '**/.expo/', 'screenshots/', 'test-results/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    name: 'Node scripts',
    files: ['**/*.config.js', 'frontend/theme/metro.js', '.ci/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    name: 'App tests',
    files: ['frontend/**/*.test.js', 'frontend/tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    name: 'Code that runs on a phone',
    files: ['frontend/**/*.js'],
    ignores: ['frontend/dev/**', 'frontend/tests/**', '**/*.test.js', '**/*.config.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-imports': restrictImports('dev', 'tests'),
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it. Use a plural translation key.' },
        { object: 'Alert', property: 'alert', message: 'Use ConfirmSheet or showToast.' },
      ],
    },
  },
  {
    name: 'The lowest layers',
    files: ['frontend/components/**/*.js', 'frontend/utils/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': restrictImports('dev', 'tests', 'screens', 'hooks', 'services') },
  },
]);
