import { createPushGateway } from '../device/pushGateway';
import { fakeCalendar } from './fakes/fakeCalendar';
import { fakeFileStorage } from './fakes/fakeFileStorage';
import { fakeLocation } from './fakes/fakeLocation';
import { fakeNetwork } from './fakes/fakeNetwork';
import { fakeNotifications } from './fakes/fakeNotifications';
import { fakePaymentBrowser } from './fakes/fakePaymentBrowser';
import { fakePdfSharer } from './fakes/fakePdfSharer';
import { fakeMap } from './fakes/map/fakeMap';

/** @returns {import('../device/createDevice').Device} Stand-ins for what a browser lacks. */
export function createBrowserDevice() {
  return {
    calendar: fakeCalendar,
    crashReporter: { reportError: console.error },
    fileStorage: fakeFileStorage,
    haptics: { notifySuccess: () => {}, notifyFailure: () => {} },
    location: fakeLocation,
    map: fakeMap,
    network: fakeNetwork,
    notifications: fakeNotifications,
    paymentBrowser: fakePaymentBrowser,
    pdfSharer: fakePdfSharer,
    pushGateway: createPushGateway({ notifications: fakeNotifications }),
    tokenStorage: window.localStorage,
  };
}
