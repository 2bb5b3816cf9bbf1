import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { runInThisContext } from 'node:vm';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

for (const dialog of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[dialog] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  '../../node_modules/expo-camera/build/ExpoCamera',
  () => require('./nativeCamera').NativeCameraView,
);
jest.mock(
  '../../node_modules/expo-camera/build/ExpoCameraManager',
  () => require('./nativeCamera').nativeCameraModule,
);
jest.mock(
  '../../node_modules/expo-image-manipulator/src/NativeImageManipulatorModule',
  () => require('./nativeCamera').nativeManipulator,
);
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
  };
});

// The preset's `fetch` answers nothing; this is Node's own.
const nodeFetch = runInThisContext('fetch');
globalThis.fetch = async (url, options) => {
  if (options?.redirect !== 'error') return nodeFetch(url, options);
  // With that option, Node 20 ignores an abort that follows a garbage collection.
  const response = await nodeFetch(url, { ...options, redirect: 'manual' });
  if (response.headers.has('location')) throw new TypeError('Unexpected redirect');
  return response;
};
