import { DeviceEventEmitter, NativeModules } from 'react-native';

import { isOffline, onReconnect } from '../../services/network.js';

// The real library over a fake native module, since the probe is in its JavaScript.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    getCurrentState: jest.fn(),
    configure() {},
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const { getCurrentState } = NativeModules.RNCNetInfo;

// As on iOS, the state says nothing of whether the internet is reachable.
const systemSays = (isConnected) => getCurrentState.mockResolvedValue({ isConnected });
const announce = (isConnected) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

// A probe, once started, would repeat for ever on real timers.
jest.useFakeTimers();
globalThis.fetch = jest.fn(() => new Promise(() => {}));

test('no address is probed, from the first use on', async () => {
  systemSays(true);
  await isOffline();
  [false, true].forEach(announce);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [true, false],
  [null, false],
  [false, true],
])('isConnected %p means offline %p', async (isConnected, offline) => {
  systemSays(isConnected);
  expect(await isOffline()).toBe(offline);
});

test('a system that cannot tell is not offline', async () => {
  getCurrentState.mockRejectedValueOnce(new Error('No service'));
  expect(await isOffline()).toBe(false);
});

test('only the return of a lost connection is a reconnection', () => {
  announce(true);
  const listener = jest.fn();
  const unsubscribe = onReconnect(listener);
  [true, null, true, false].forEach(announce);
  expect(listener).not.toHaveBeenCalled();

  [null, true, true].forEach(announce);
  unsubscribe();
  [false, true].forEach(announce);
  expect(listener).toHaveBeenCalledTimes(1);
});
