import './theme/global.css';
import './locales/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { DeviceContext } from './device/DeviceContext';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { queryClient } from './services/queryClient';
import { ColorProvider } from './theme/useColors';

SplashScreen.preventAutoHideAsync();

/** @param {{ apiUrl: string, device: import('./device/createDevice').Device }} props */
export function App({ apiUrl, device }) {
  const isReady = useStartup({ apiUrl, device });
  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ColorProvider>
          <ErrorBoundary onError={device.crashReporter.reportError}>
            <DeviceContext value={device}>
              <QueryClientProvider client={queryClient}>
                <RootNavigator />
                <ToastHost />
              </QueryClientProvider>
            </DeviceContext>
          </ErrorBoundary>
        </ColorProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
