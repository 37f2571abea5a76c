import { registerRootComponent } from 'expo';
import { App } from './App';
import { createDevice } from './device/createDevice';
import { defineBackgroundCheck } from './device/defineBackgroundCheck';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built; expected the URL of the Luban server');
}

const device = createDevice({ sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });

defineBackgroundCheck({ apiUrl, device });
registerRootComponent(() => <App apiUrl={apiUrl} device={device} />);
