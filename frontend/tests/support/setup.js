import http from 'node:http';
import timers from 'node:timers';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import { MIDNIGHT_WAIT_TIMEOUT_MS, waitForStableDate } from './midnight';

// React Native loads these on first use. With a cold transform cache that takes longer than a findBy query waits.
const LAZY_EXPORTS = [
  'ActivityIndicator',
  'Animated',
  'FlatList',
  'KeyboardAvoidingView',
  'Modal',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'Switch',
  'TextInput',
];
LAZY_EXPORTS.forEach((name) => Reflect.get(ReactNative, name));

// The cache persister waits for its last save's time, which is far ahead after a test has moved the clock forward.
// Its timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  // Polling uses the global functions, which fake timers replace.
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

configure({ asyncUtilTimeout: 15_000 });

beforeEach(waitForStableDate, MIDNIGHT_WAIT_TIMEOUT_MS);

beforeEach(() => {
  // Responses from the real server arrive at any time, so React must not expect every update inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  jest.useRealTimers();
});

// A worker's keep-alive sockets outlive the test file, and each file's copy of axios adds its own listeners to them.
afterAll(() => {
  http.globalAgent.destroy();
});
