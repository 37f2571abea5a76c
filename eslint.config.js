const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// The directories of frontend/, highest layer first. A directory imports only its own layer and those below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks'],
  ['device'],
  ['services'],
  ['components', 'stores'],
  ['utils', 'locales', 'theme'],
];
// These import no screen, so screens may import them.
const NAVIGATION_HELPERS = ['navigationRef', 'openExternalUrl', 'screenIcons'];

const buildDirectoryPattern = (directory) => `^[./]+/${directory}(/|$)`;

const DEVELOPMENT_PATTERNS = ['dev', 'tests'].map(buildDirectoryPattern);
const NAVIGATOR_PATTERN = `^[./]+/navigation/(?!(${NAVIGATION_HELPERS.join('|')})$)`;
// Relative to screens/shared/<topic>/, `../../<area>` is an area's directory.
const SCREEN_AREA_PATTERN = String.raw`^\.\./\.\./\w`;

const restrictImports = (patterns = []) => [
  'error',
  {
    paths: ['@expo/vector-icons', 'date-fns', 'date-fns/locale'].map((name) => ({
      name,
      message: 'Import by path: the package index adds every module to the bundle.',
    })),
    patterns: [...DEVELOPMENT_PATTERNS, ...patterns].map((regex) => ({
      regex,
      caseSensitive: true,
      message: 'See the layers in docs/architecture.md.',
    })),
  },
];

const createLayerConfig = (directory, restrictedPatterns) => ({
  name: `Imports of ${directory}/`,
  files: [`frontend/${directory}/**/*.js`],
  ignores: ['**/*.test.js'],
  rules: { 'no-restricted-imports': restrictImports(restrictedPatterns) },
});

const layerConfigs = LAYERS.flatMap((directories, layerIndex) => {
  const higherLayerPatterns = LAYERS.slice(0, layerIndex).flat().map(buildDirectoryPattern);
  return directories.map((directory) => createLayerConfig(directory, higherLayerPatterns));
});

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
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'crypto'],
      'no-restricted-imports': restrictImports(),
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it. Use a plural translation key.' },
        ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { object: 'Alert', property: 'alert', message: 'Use ConfirmSheet or showToast.' },
      ],
    },
  },
  layerConfigs,
  // These replace the entry for screens/ in layerConfigs.
  createLayerConfig('screens', [NAVIGATOR_PATTERN]),
  createLayerConfig('screens/shared', [NAVIGATOR_PATTERN, SCREEN_AREA_PATTERN]),
]);
