import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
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

registerRootComponent(() => <App apiUrl={getApiUrl()} device={device} />);
