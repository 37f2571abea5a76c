import { calendar } from './calendar';
import { createCrashReporter } from './crashReporter';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { location } from './location';
import { map } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { paymentBrowser } from './paymentBrowser';
import { pdfSharer } from './pdfSharer';
import { createPushGateway } from './pushGateway';
import { tokenStorage } from './tokenStorage';

/** @typedef {ReturnType<typeof createDevice>} Device */

/** Creates the adapters for a phone. Screens reach them through `useDevice`. */
export function createDevice({ sentryDsn }) {
  return {
    calendar,
    crashReporter: createCrashReporter(sentryDsn),
    fileStorage,
    haptics,
    location,
    map,
    network,
    notifications,
    paymentBrowser,
    pdfSharer,
    pushGateway: createPushGateway({ notifications }),
    tokenStorage,
  };
}
