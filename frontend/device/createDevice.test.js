import { NativeModules } from 'react-native';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { loadWithNativeModules } from '../tests/support/nativeModules';
import { createNativeNotificationModules } from '../tests/support/nativeNotificationModules';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const listMembers = (device) =>
  Object.entries(device).flatMap(([adapterName, adapter]) =>
    Object.keys(adapter).map((memberName) => `${adapterName}.${memberName}`),
  );

afterEach(removeBrowserGlobals);

it('has a browser stand-in for every member of every adapter', () => {
  // Importing Sentry starts an interval.
  jest.useFakeTimers();
  Object.assign(NativeModules.RNCNetInfo, { configure: () => {}, getCurrentState: async () => ({}) });
  const { nativeModules } = createNativeNotificationModules();
  const device = loadWithNativeModules(nativeModules, () => require('./createDevice')).createDevice({});
  installBrowserGlobals();

  const browserDevice = require('../dev/createBrowserDevice').createBrowserDevice();

  expect(listMembers(browserDevice)).toEqual(expect.arrayContaining(listMembers(device)));
});
