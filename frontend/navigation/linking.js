import { createURL } from 'expo-linking';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const getPaths = (routes) =>
  Object.fromEntries(
    Object.entries(routes)
      .filter(([, route]) => route.path !== undefined)
      .map(([name, route]) => [name, route.path]),
  );

export const linking = {
  prefixes: [createURL('/'), 'luban://'],
  config: {
    // Puts the tabs under a linked screen, so that Back works after a cold start.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPaths(TAB_ROUTES) }, ...getPaths(STACK_ROUTES) },
  },
};
