import { photoPicker } from '../device/photoPicker';
import { createPushGateway } from '../device/pushGateway';
import { fakeBackgroundTask } from './fakes/fakeBackgroundTask';
import { fakeBrightness } from './fakes/fakeBrightness';
import { fakeCalendar } from './fakes/fakeCalendar';
import { fakeFileSharer } from './fakes/fakeFileSharer';
import { fakeFileStorage } from './fakes/fakeFileStorage';
import { fakeHardware } from './fakes/fakeHardware';
import { fakeLocation } from './fakes/fakeLocation';
import { fakeNetwork } from './fakes/fakeNetwork';
import { fakeNotifications } from './fakes/fakeNotifications';
import { fakePaymentBrowser } from './fakes/fakePaymentBrowser';
import { createFakePhotoStorage } from './fakes/fakePhotoStorage';
import { fakeScreenLock } from './fakes/fakeScreenLock';
import { fakeTokenStorage } from './fakes/fakeTokenStorage';
import { fakeMap } from './fakes/map/fakeMap';

/** @returns {import('../device/createDevice').Device} Stand-ins for what a browser lacks. */
export function createBrowserDevice() {
  const pushAdapters = {
    backgroundTask: fakeBackgroundTask,
    backgroundTokenStorage: fakeTokenStorage,
    notifications: fakeNotifications,
  };
  return {
    ...pushAdapters,
    brightness: fakeBrightness,
    calendar: fakeCalendar,
    crashReporter: { reportError: console.error },
    fileStorage: fakeFileStorage,
    haptics: { notifySuccess: () => {}, notifyFailure: () => {} },
    hardware: fakeHardware,
    location: fakeLocation,
    map: fakeMap,
    network: fakeNetwork,
    paymentBrowser: fakePaymentBrowser,
    fileSharer: fakeFileSharer,
    // Its libraries work in a browser, where both pickers open the file dialog.
    photoPicker,
    photoStorage: createFakePhotoStorage(window.localStorage),
    pushGateway: createPushGateway(pushAdapters),
    screenLock: fakeScreenLock,
    tokenStorage: fakeTokenStorage,
  };
}
