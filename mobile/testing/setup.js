// Stand-ins for the native modules that screens reach. Those that hold state start each test empty.
import AsyncStorage from '@react-native-async-storage/async-storage';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

import { fakeNetwork, fakeNotifications, fakeSecureStore } from './fakeDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { extra: { apiUrl: 'https://gym.test' } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-network', () => require('./fakeDevice').fakeNetwork.library);
jest.mock('expo-notifications', () => require('./fakeDevice').fakeNotifications.library);
jest.mock('expo-secure-store', () => require('./fakeDevice').fakeSecureStore.library);

// A phone with no health store. The adapters' own tests replace these.
jest.mock('@kingstinct/react-native-healthkit', () => ({ isHealthDataAvailable: () => false }));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  getSdkStatus: async () => 1,
}));

setUpTests();

beforeEach(async () => {
  fakeNetwork.reset();
  fakeNotifications.reset();
  fakeSecureStore.reset();
  await AsyncStorage.clear();
});
