import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// Only native modules are doubled, each by its own library's double where it has one.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-video', () => jest.requireActual('./expoVideo'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'GB', currencyCode: 'GBP' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));

configure({ asyncUtilTimeout: 30_000 });

// Real listeners answer whenever they like, so updates outside `act` are expected here.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Node reuses a connection that an emulator closed while Jest was busy compiling, and fails.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, request) =>
  nodeFetch(url, { ...request, headers: { ...request?.headers, connection: 'close' } });
