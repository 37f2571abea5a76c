import { fakeBrightness } from '../../dev/fakes/fakeBrightness';
import { createTestCalendar } from './testCalendar';
import { createTestFileStorage } from './testFileStorage';
import { createTestLocation } from './testLocation';
import { testMap } from './testMap';
import { createTestNotifications, createTestPushGateway } from './testNotifications';
import { createTestPhotoPicker, createTestPhotoStorage } from './testPhotos';

export function createTestTokenStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

export function createTestScreenLock(method = 'fingerprint') {
  return { getMethod: jest.fn(async () => method), authenticateOwner: jest.fn(async () => 'unlocked') };
}

/** @returns {import('../../device/createDevice').Device} Mock adapters. A test replaces the ones that it drives. */
export function createTestDevice() {
  return {
    backgroundTask: {
      isAvailable: jest.fn(async () => true),
      defineTask: jest.fn(),
      registerTask: jest.fn(async () => {}),
      unregisterTask: jest.fn(async () => {}),
    },
    backgroundTokenStorage: createTestTokenStorage(),
    brightness: fakeBrightness,
    calendar: createTestCalendar(),
    crashReporter: { reportError: jest.fn() },
    fileStorage: createTestFileStorage(),
    haptics: { notifySuccess: jest.fn(), notifyFailure: jest.fn() },
    hardware: { getModelName: () => 'Pixel 9' },
    location: createTestLocation(),
    map: testMap,
    network: { subscribe: jest.fn(() => () => {}) },
    notifications: createTestNotifications(),
    paymentBrowser: { returnUrl: 'luban://payment', openPage: jest.fn() },
    fileSharer: { sharePdf: jest.fn(), shareCsv: jest.fn(), deleteFiles: jest.fn() },
    photoPicker: createTestPhotoPicker(),
    photoStorage: createTestPhotoStorage(),
    pushGateway: createTestPushGateway(),
    screenLock: createTestScreenLock('none'),
    tokenStorage: createTestTokenStorage(),
  };
}
