import { Platform } from 'react-native';
import appConfig from '../app.config';
import { loadWithNativeModules } from '../tests/support/nativeModules';

const DSN = 'https://key@sentry.invalid/1';

/** Returns the events that Sentry passes to `fetch` for `error`. */
async function captureEvents(error, dsn) {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 200, headers: new Map() });
  const { createCrashReporter } = loadWithNativeModules({}, () => require('./crashReporter'));

  createCrashReporter(dsn).reportError(error);
  await jest.advanceTimersByTimeAsync(1000);

  // An envelope has one JSON value on each line, and the event is the last.
  return fetch.mock.calls.map(([_url, { body }]) => JSON.parse(body.split('\n').at(-1)));
}

beforeEach(() => {
  // A development build would send the stack to Metro for symbolication.
  jest.replaceProperty(globalThis, '__DEV__', false);
  // On any other engine Sentry replaces the global Promise.
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: () => {} };
});

it('names the release and the build', async () => {
  const { version, ios, android } = appConfig;
  const dist = Platform.select({ ios: ios.buildNumber, android: String(android.versionCode) });

  const [event] = await captureEvents(new Error('Failure'), DSN);

  expect(event).toMatchObject({ release: `tw.luban.app@${version}+${dist}`, dist: expect.stringMatching(/^\d+$/) });
});

it('sends the debug ID that the bundler adds', async () => {
  const debugId = '5b6d4c1e-8f0a-4b52-9d53-1f6a7c2e9b40';
  const stack = 'Error\n    at anonymous (address at index.android.bundle:1:100)';
  globalThis._sentryDebugIds = { [stack]: debugId };

  const [event] = await captureEvents(Object.assign(new Error('Failure'), { stack }), DSN);

  expect(event.debug_meta.images).toContainEqual(expect.objectContaining({ debug_id: debugId }));
});

it('sends no national ID', async () => {
  const events = await captureEvents(new Error('No licence for A123456789'), DSN);

  expect(events[0].exception.values[0].value).toBe('No licence for [redacted]');
  expect(JSON.stringify(events)).not.toContain('A123456789');
});

it('sends nothing without a DSN', async () => {
  expect(await captureEvents(new Error('Failure'), undefined)).toEqual([]);
});
