import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSessionTimeout } from '../hooks/useSessionTimeout';
import { useLocale } from '../locales/useLocale';
import { AppEffects } from '../screens/app/AppEffects';
import { extendSessionIfDue } from '../services/sessionExtension';
import { recordUserActivity } from '../services/userActivity';
import { useColors } from '../theme/useColors';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { renderRoutes } from './renderRoutes';
import { STACK_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { primary, background, surface, border, signal } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { primary, background, border, card: surface, text: primary, notification: signal } };
}

function handleUserActivity() {
  recordUserActivity();
  extendSessionIfDue();
}

/** Observes a touch without becoming its responder. */
function observeTouch() {
  handleUserActivity();
  return false;
}

export function RootNavigator() {
  const { t } = useLocale();
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useSessionTimeout();

  function handleReady() {
    recordUserActivity();
    setIsReady(true);
  }

  const screenOptions = {
    headerStyle: { backgroundColor: theme.colors.background },
    headerTitleStyle: { fontSize: 17, fontWeight: '700' },
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerBackTitle: t('common.back'),
  };

  return (
    <View className="flex-1" onStartShouldSetResponderCapture={observeTouch}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={theme}
        onReady={handleReady}
        onStateChange={handleUserActivity}
      >
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
          {renderRoutes(Stack.Screen, STACK_ROUTES, t)}
        </Stack.Navigator>
      </NavigationContainer>
      {isReady && <AppEffects />}
    </View>
  );
}
