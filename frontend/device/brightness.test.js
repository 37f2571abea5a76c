import { Platform } from 'react-native';
import { fakeBrightness } from '../dev/fakes/fakeBrightness';
import { loadWithNativeModules } from '../tests/support/nativeModules';

const SYSTEM_LEVEL = 0.4;

let appLevel;

const ExpoBrightness = {
  getBrightnessAsync: async () => appLevel ?? SYSTEM_LEVEL,
  setBrightnessAsync: async (level) => (appLevel = level),
  restoreSystemBrightnessAsync: async () => (appLevel = null),
};
const { brightness } = loadWithNativeModules({ ExpoBrightness }, () => require('./brightness'));

beforeEach(() => {
  appLevel = null;
});

describe.each([
  ['brightness', brightness, () => appLevel === 1],
  ['fakeBrightness', fakeBrightness, () => fakeBrightness.isMaximized],
])('%s', (_name, { maximizeBrightness }, isMaximized) => {
  it('sets the full brightness', async () => {
    await maximizeBrightness();

    expect(isMaximized()).toBe(true);
  });

  it('restores the brightness', async () => {
    const restoreBrightness = await maximizeBrightness();

    await restoreBrightness();

    expect(isMaximized()).toBe(false);
  });
});

it('restores the earlier level on iOS, and removes the override on Android', async () => {
  const restoreBrightness = await brightness.maximizeBrightness();

  await restoreBrightness();

  expect(appLevel).toBe(Platform.select({ ios: SYSTEM_LEVEL, android: null }));
});
