const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@?expo',
  'nativewind',
  'standard-navigation',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.js'],
  restoreMocks: true,
  clearMocks: true,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    // The Node build of axios makes real HTTP requests; the React Native build needs a phone's XMLHttpRequest.
    '^axios$': require.resolve('axios'),
    '\\.css$': '<rootDir>/tests/support/emptyModule.js',
  },
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/tests/support/globalSetup.js',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.js',
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1.5GB',
};
