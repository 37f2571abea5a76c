import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { scrubCrashEvent } from '../utils/crashEvent';

/** Sentry would read these from its native SDK, which is off. The source map upload uses the same format. */
function getReleaseOptions() {
  const { version, ios, android } = Constants.expoConfig;
  const { appId, buildNumber } = Platform.select({
    ios: { appId: ios.bundleIdentifier, buildNumber: ios.buildNumber },
    android: { appId: android.package, buildNumber: String(android.versionCode) },
  });
  return { release: `${appId}@${version}+${buildNumber}`, dist: buildNumber };
}

/** @param {string | undefined} dsn Without it Sentry is not started and nothing is sent. */
export function createCrashReporter(dsn) {
  if (!dsn) {
    return { reportError: () => {} };
  }

  Sentry.init({
    dsn,
    ...getReleaseOptions(),
    beforeSend: scrubCrashEvent,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // Native events bypass beforeSend, so they could not be scrubbed.
    enableNative: false,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
