import Constants from 'expo-constants';

import { apiAddress } from './apiAddress';

const built = ({ apiUrl, release }) => {
  jest.replaceProperty(Constants, 'expoConfig', { extra: { apiUrl } });
  jest.replaceProperty(globalThis, '__DEV__', !release);
};

afterEach(() => jest.restoreAllMocks());

test('a release uses its https address, without the closing slash', () => {
  built({ apiUrl: 'https://gym.test/', release: true });
  expect(apiAddress()).toBe('https://gym.test');
});

test('plain HTTP works in development and is refused in a release', () => {
  built({ apiUrl: 'http://127.0.0.1:4000', release: false });
  expect(apiAddress()).toBe('http://127.0.0.1:4000');
  built({ apiUrl: 'http://127.0.0.1:4000', release: true });
  expect(apiAddress).toThrow('needs an https:// API_URL');
});

test.each([undefined, '', {}])('the address %p names the setting to fix', (apiUrl) => {
  built({ apiUrl, release: false });
  expect(apiAddress).toThrow('Set API_URL');
});
