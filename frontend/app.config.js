const { withGradleProperties } = require('expo/config-plugins');
const nativeTexts = require('./locales/native/en.json');
const { palettes } = require('./theme/palettes');

const BUILD_NUMBER = 2;

// It uploads source maps during a native build, which then fails without Sentry's credentials.
const SENTRY_PLUGINS = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? [['@sentry/react-native/expo', { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT }]]
  : [];

// By default Android limits all of AsyncStorage to 6 MB, which the query cache of a large fleet can exceed.
const STORAGE_SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

const withStorageSize = (appConfig) =>
  withGradleProperties(appConfig, (config) => ({
    ...config,
    modResults: [...config.modResults.filter(({ key }) => key !== STORAGE_SIZE_PROPERTY.key), STORAGE_SIZE_PROPERTY],
  }));

module.exports = {
  name: 'Luban',
  slug: 'luban',
  scheme: 'luban',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { 'zh-Hant': './locales/native/zh.json', en: './locales/native/en.json' },
  ios: {
    bundleIdentifier: 'tw.luban.app',
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'tw.luban.app',
    versionCode: BUILD_NUMBER,
    // A backup would copy the cached personal records off the phone.
    allowBackup: false,
    // Added by the project template or by libraries, and not used by the app.
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker's camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.surfaceInverse,
    },
  },
  plugins: [
    withStorageSize,
    ...SENTRY_PLUGINS,
    'expo-background-task',
    'expo-localization',
    'expo-web-browser',
    ['expo-calendar', { calendarPermission: nativeTexts.ios.NSCalendarsUsageDescription, remindersPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: nativeTexts.ios.NSCameraUsageDescription,
        photosPermission: nativeTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', enableRemoteNotifications: false }],
    ['expo-local-authentication', { faceIDPermission: nativeTexts.ios.NSFaceIDUsageDescription }],
    'expo-secure-store',
    [
      'expo-location',
      {
        locationWhenInUsePermission: nativeTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: palettes.light.surfaceInverse,
      },
    ],
  ],
};
