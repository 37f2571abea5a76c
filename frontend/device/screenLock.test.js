import { fakeScreenLock } from '../dev/fakes/fakeScreenLock';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { loadWithNativeModules } from '../tests/support/nativeModules';

// A sensor is reported whether or not anything is enrolled with it.
const NATIVE_STATES = {
  none: { securityLevel: 0, sensorTypes: [1] },
  passcode: { securityLevel: 1, sensorTypes: [1] },
  fingerprint: { securityLevel: 3, sensorTypes: [1, 2] },
  face: { securityLevel: 2, sensorTypes: [2] },
};
const NATIVE_ERRORS = { cancelled: 'user_cancel', locked_out: 'lockout', failed: 'unknown: -1000, Sensor failure' };

function loadAdapter({ method = 'face', outcome }) {
  const error = method === 'none' ? 'passcode_not_set' : NATIVE_ERRORS[outcome];
  const nativeModule = {
    getEnrolledLevelAsync: async () => NATIVE_STATES[method].securityLevel,
    supportedAuthenticationTypesAsync: async () => NATIVE_STATES[method].sensorTypes,
    authenticateAsync: jest.fn(async () => ({ success: !error, error })),
  };
  const { screenLock } = loadWithNativeModules({ ExpoLocalAuthentication: nativeModule }, () =>
    require('./screenLock'),
  );
  return { screenLock, nativeModule };
}

function loadFake({ method = 'face', outcome = 'unlocked' }) {
  installBrowserGlobals();
  localStorage.setItem('fakeScreenLock', method);
  localStorage.setItem('fakeUnlockOutcome', outcome);
  return { screenLock: fakeScreenLock };
}

afterEach(removeBrowserGlobals);

describe.each([
  ['screenLock', loadAdapter],
  ['fakeScreenLock', loadFake],
])('%s', (_name, loadScreenLock) => {
  it.each(Object.keys(NATIVE_STATES))('reports the method "%s"', async (method) => {
    expect(await loadScreenLock({ method }).screenLock.getMethod()).toBe(method);
  });

  it.each(['unlocked', 'cancelled', 'locked_out', 'failed'])('reports the outcome "%s"', async (outcome) => {
    expect(await loadScreenLock({ outcome }).screenLock.authenticateOwner()).toBe(outcome);
  });

  it('fails without a screen lock', async () => {
    expect(await loadScreenLock({ method: 'none' }).screenLock.authenticateOwner()).toBe('failed');
  });
});

it("prompts in the app's words, with the passcode as a fallback", async () => {
  const { screenLock, nativeModule } = loadAdapter({});

  await screenLock.authenticateOwner();

  const [options] = nativeModule.authenticateAsync.mock.lastCall;
  expect(options).toEqual({ promptMessage: "Confirm it's you", cancelLabel: 'Cancel', requireConfirmation: false });
});
