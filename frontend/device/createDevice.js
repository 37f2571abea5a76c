import { backgroundTask } from './backgroundTask';
import { brightness } from './brightness';
import { calendar } from './calendar';
import { createCrashReporter } from './crashReporter';
import { fileSharer } from './fileSharer';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { hardware } from './hardware';
import { location } from './location';
import { map } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { paymentBrowser } from './paymentBrowser';
import { photoPicker } from './photoPicker';
import { photoStorage } from './photoStorage';
import { createPushGateway } from './pushGateway';
import { screenLock } from './screenLock';
import { backgroundTokenStorage, tokenStorage } from './tokenStorage';

/** @typedef {ReturnType<typeof createDevice>} Device */

/** Creates the adapters for a phone. Screens reach them through `useDevice`. */
export function createDevice({ sentryDsn }) {
  return {
    backgroundTask,
    backgroundTokenStorage,
    brightness,
    calendar,
    crashReporter: createCrashReporter(sentryDsn),
    fileStorage,
    haptics,
    hardware,
    location,
    map,
    network,
    notifications,
    paymentBrowser,
    fileSharer,
    photoPicker,
    photoStorage,
    pushGateway: createPushGateway({ notifications, backgroundTask, backgroundTokenStorage }),
    screenLock,
    tokenStorage,
  };
}
