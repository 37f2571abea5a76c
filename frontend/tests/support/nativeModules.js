/**
 * Calls `loadModules` with an empty module registry, in which Expo's libraries run their real JavaScript on
 * `nativeModules`, by name. The app is a standalone build unless `ExpoGo` is among them.
 */
export function loadWithNativeModules(nativeModules, loadModules) {
  jest.resetModules();
  const modulesCore = jest.requireMock('expo-modules-core');
  const replacements = { ExpoGo: null, ...nativeModules };
  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireDefault = modulesCore[functionName];
    jest
      .spyOn(modulesCore, functionName)
      .mockImplementation((name) => (name in replacements ? replacements[name] : requireDefault(name)));
  }
  return loadModules();
}

/** Returns a native module that has `members`, and can `emit` events. */
export const createNativeModule = (members) => Object.assign(new globalThis.expo.NativeModule(), members);
