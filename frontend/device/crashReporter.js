import * as Sentry from '@sentry/react-native';
import { scrubCrashEvent } from '../utils/crashEvent';

/** @param {string | undefined} dsn Without it Sentry is not started and nothing is sent. */
export function createCrashReporter(dsn) {
  if (!dsn) {
    return { reportError: () => {} };
  }

  Sentry.init({
    dsn,
    beforeSend: scrubCrashEvent,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // Native events bypass beforeSend, so they could not be scrubbed.
    enableNative: false,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
