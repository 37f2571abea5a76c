import { AccessGuard } from './AccessGuard';

/**
 * Renders a route table as a navigator's screens, each behind the access guard.
 *
 * @param {Record<string, import('./routes').Route>} routes
 */
export function renderRoutes(ScreenComponent, routes, t) {
  return Object.entries(routes).map(([name, { component, access, titleKey, icon, options }]) => (
    <ScreenComponent
      key={name}
      name={name}
      component={component}
      options={{ title: t(titleKey), ...options }}
      layout={({ navigation, children }) => (
        <AccessGuard access={access} tabTitleKey={icon && titleKey} navigation={navigation}>
          {children}
        </AccessGuard>
      )}
    />
  ));
}
