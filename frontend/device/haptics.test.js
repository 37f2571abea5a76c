import { loadWithNativeModules } from '../tests/support/nativeModules';

it.each([
  ['notifySuccess', 'success'],
  ['notifyFailure', 'error'],
])('%s plays the system\'s "%s" pattern', async (methodName, expectedType) => {
  const ExpoHaptics = { notificationAsync: jest.fn() };
  const { haptics } = loadWithNativeModules({ ExpoHaptics }, () => require('./haptics'));

  await haptics[methodName]();

  expect(ExpoHaptics.notificationAsync.mock.calls).toEqual([[expectedType]]);
});
