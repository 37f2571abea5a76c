import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { fakeNetwork } from '../dev/fakes/fakeNetwork';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { loadWithNativeModules } from '../tests/support/nativeModules';

const buildNativeState = (isConnected) => ({ type: isConnected ? 'cellular' : 'none', isConnected, details: {} });

function loadAdapter(isOnline) {
  Object.assign(NativeModules.RNCNetInfo, {
    configure: () => {},
    getCurrentState: async () => buildNativeState(isOnline),
  });
  return {
    ...loadWithNativeModules({}, () => require('./network')),
    setOnline: (value) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', buildNativeState(value)),
  };
}

function loadFake(isOnline) {
  installBrowserGlobals();
  navigator.onLine = isOnline;
  function setOnline(value) {
    navigator.onLine = value;
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  }
  return { network: fakeNetwork, setOnline };
}

async function subscribeListener(network) {
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  return { listener, unsubscribe };
}

afterEach(removeBrowserGlobals);

describe.each([
  ['network', loadAdapter],
  ['fakeNetwork', loadFake],
])('%s', (_name, loadNetwork) => {
  it.each([true, false])('reports isOnline %s at the start', async (isOnline) => {
    const { listener } = await subscribeListener(loadNetwork(isOnline).network);

    expect(listener).toHaveBeenLastCalledWith(isOnline);
  });

  it.each([true, false])('reports a change of isOnline to %s', async (isOnline) => {
    const { network, setOnline } = loadNetwork(!isOnline);
    const { listener } = await subscribeListener(network);

    setOnline(isOnline);

    expect(listener).toHaveBeenLastCalledWith(isOnline);
  });

  it('reports nothing after unsubscribing', async () => {
    const { network, setOnline } = loadNetwork(true);
    const { listener, unsubscribe } = await subscribeListener(network);

    unsubscribe();
    setOnline(false);

    expect(listener).not.toHaveBeenCalledWith(false);
  });
});

it('treats an unknown connection as online', async () => {
  const { listener } = await subscribeListener(loadAdapter(null).network);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('sends no reachability probe', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(() => new Promise(() => {}));

  await subscribeListener(loadAdapter(true).network);

  expect(fetch).not.toHaveBeenCalled();
});
