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

/** Discards every screen and tab state, so that the next person starts at Home. `keptRoutes` stay open above it. */
export function resetToHome(...keptRoutes) {
  navigationRef.resetRoot({ index: keptRoutes.length, routes: [{ name: 'Tabs' }, ...keptRoutes] });
}
