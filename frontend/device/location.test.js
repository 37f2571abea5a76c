import { Linking, Platform } from 'react-native';
import { fakeLocation } from '../dev/fakes/fakeLocation';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { createNativeModule, loadWithNativeModules } from '../tests/support/nativeModules';
import { createNativePermission } from '../tests/support/nativePermission';
import { testPermissionCases } from '../tests/support/permissionCases';

function loadAdapter({ permission, isServiceEnabled = true, lastKnownPosition = null } = {}) {
  const { getPermissionsAsync, requestPermissionsAsync } = createNativePermission(permission);
  const ExpoLocation = createNativeModule({
    getForegroundPermissionsAsync: getPermissionsAsync,
    requestForegroundPermissionsAsync: requestPermissionsAsync,
    hasServicesEnabledAsync: async () => isServiceEnabled,
    getLastKnownPositionAsync: async ({ maxAge }) => (lastKnownPosition?.ageMs <= maxAge ? lastKnownPosition : null),
    getCurrentPositionAsync: async () => ({ coords: { latitude: 25.0505, longitude: 121.5498 } }),
  });
  return loadWithNativeModules({ ExpoLocation }, () => require('./location')).location;
}

function loadFake({ permission = 'granted', isServiceEnabled = true } = {}) {
  installBrowserGlobals();
  localStorage.setItem('fakeLocation', isServiceEnabled ? permission : 'disabled');
  return fakeLocation;
}

afterEach(removeBrowserGlobals);

describe.each([
  ['location', loadAdapter],
  ['fakeLocation', loadFake],
])('%s', (_name, loadLocation) => {
  testPermissionCases((permission) => loadLocation({ permission }));

  it.each([true, false])('reports isServiceEnabled as %s', async (isServiceEnabled) => {
    expect(await loadLocation({ isServiceEnabled }).isServiceEnabled()).toBe(isServiceEnabled);
  });

  it('returns the position as lat and lng', async () => {
    expect(await loadLocation().getPosition()).toEqual({ lat: 25.0505, lng: 121.5498 });
  });
});

it.each([
  ['uses', 4, 22.6],
  ['ignores', 6, 25.0505],
])('%s a known position that is %i minutes old', async (_verb, ageMinutes, expectedLat) => {
  const lastKnownPosition = { coords: { latitude: 22.6, longitude: 120.3 }, ageMs: ageMinutes * 60_000 };

  expect((await loadAdapter({ lastKnownPosition }).getPosition()).lat).toBe(expectedLat);
});

it("opens the location switch on Android, and the app's settings on iOS", async () => {
  await loadAdapter().openServiceSettings();

  expect(Platform.select({ android: Linking.sendIntent, ios: Linking.openSettings })).toHaveBeenCalled();
});
