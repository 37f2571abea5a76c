import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { RouteContext } from '../hooks/useGetScreenDenial';
import { useLocale } from '../locales/useLocale';
import { usePaymentRecovery } from '../screens/payment/usePaymentRecovery';
import { renderRoutes } from './renderRoutes';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;

export function TabNavigator() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  usePaymentRecovery();

  const getScreenOptions = ({ route }) => {
    const { icon, titleKey } = TAB_ROUTES[route.name];
    return {
      headerShown: false,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarAccessibilityLabel: t(titleKey),
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'primary' : 'muted'} />
      ),
      tabBarLabel: ({ focused, children }) => (
        <Text
          variant="caption"
          weight={focused ? 'bold' : 'normal'}
          color={focused ? 'primary' : 'muted'}
          maxFontSizeMultiplier={1.2}
        >
          {children}
        </Text>
      ),
    };
  };

  return (
    <RouteContext value={STACK_ROUTES}>
      <Tab.Navigator screenOptions={getScreenOptions}>{renderRoutes(Tab.Screen, TAB_ROUTES, t)}</Tab.Navigator>
    </RouteContext>
  );
}
