import { createTestCalendar } from './testCalendar';
import { createTestFileStorage } from './testFileStorage';
import { createTestLocation } from './testLocation';
import { testMap } from './testMap';
import { createTestNotifications, createTestPushGateway } from './testNotifications';

/** @returns {import('../../device/createDevice').Device} Mock adapters. A test replaces the ones that it drives. */
export function createTestDevice() {
  const secureValues = new Map();
  return {
    calendar: createTestCalendar(),
    crashReporter: { reportError: jest.fn() },
    fileStorage: createTestFileStorage(),
    haptics: { notifySuccess: jest.fn(), notifyFailure: jest.fn() },
    location: createTestLocation(),
    map: testMap,
    network: { subscribe: jest.fn(() => () => {}) },
    notifications: createTestNotifications(),
    paymentBrowser: { returnUrl: 'luban://payment', openPage: jest.fn() },
    pdfSharer: { sharePdf: jest.fn(), deletePdfs: jest.fn() },
    pushGateway: createTestPushGateway(),
    tokenStorage: { getItem: (key) => secureValues.get(key), setItem: (key, value) => secureValues.set(key, value) },
  };
}
