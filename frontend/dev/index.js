import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { defineBackgroundCheck } from '../device/defineBackgroundCheck';
import { createFakePushGateway } from './fakes/fakePushGateway';
import { getApiUrl, replaceLocalhost } from './serverAddress';

// Each branch is required only on its platform: several native modules throw when a browser imports them.
const platformDevice =
  Platform.OS === 'web'
    ? require('./createBrowserDevice').createBrowserDevice()
    : require('../device/createDevice').createDevice({});

const device = {
  ...platformDevice,
  paymentBrowser: {
    ...platformDevice.paymentBrowser,
    openPage: (paymentUrl) => platformDevice.paymentBrowser.openPage(replaceLocalhost(paymentUrl)),
  },
};

if (process.env.EXPO_PUBLIC_FAKE_PUSH) {
  device.pushGateway = createFakePushGateway(device);
  // For the JavaScript console: emitMessage() or emitMessage('birthday').
  globalThis.emitMessage = device.pushGateway.emitMessage;
}

// For the JavaScript console. It also works in Expo Go, where the system never runs the task.
globalThis.runBackgroundCheck = device.pushGateway.runBackgroundCheck;

const apiUrl = getApiUrl();
defineBackgroundCheck({ apiUrl, device });
registerRootComponent(() => <App apiUrl={apiUrl} device={device} />);
