import { createNavigationContainerRef } from '@react-navigation/native';

// routes.js imports every screen, so a screen that read the names from there would close an import cycle.
const TAB_NAMES = ['Home', 'Tickets', 'Offices', 'Member'];

export const navigationRef = createNavigationContainerRef();

/** Opens any screen by its name, from anywhere. Opening a tab closes the screens stacked above the tabs. */
export function openScreen(name, params) {
  if (TAB_NAMES.includes(name)) {
    navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  } else {
    navigationRef.navigate(name, params);
  }
}
