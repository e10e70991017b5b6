import AsyncStorage from '@react-native-async-storage/async-storage';
import { memberKey, PREFERENCES_PART } from '../constants/storageKeys';
import { fakeSecureStore } from '../testing/fakeDevice';
import { secretStore } from './secretStore.ios';

const { library: keychain, backedUp, values } = fakeSecureStore;

const signInOnFirstRelease = async () => {
  await keychain.setItemAsync('session', 'old token');
  await AsyncStorage.setItem(memberKey('a', PREFERENCES_PART), '{}');
};
const reinstall = () => AsyncStorage.clear();

afterEach(() => jest.restoreAllMocks());

test('a token lasts across launches, stays out of backups, and goes at sign-out', async () => {
  await secretStore.write('session', 'token');
  expect(await secretStore.read('session')).toBe('token');
  expect(backedUp()).toEqual([]);
  await secretStore.remove('session');
  expect(values()).toEqual([]);
});

test('an upgrade stays signed in, and its token leaves the backups', async () => {
  await signInOnFirstRelease();
  expect(backedUp()).toHaveLength(1);
  expect(await secretStore.read('session')).toBe('old token');
  expect(backedUp()).toEqual([]);
  expect(await secretStore.read('session')).toBe('old token');
});

test('an upgrade whose move fails is still signed in, then and at the next launch', async () => {
  await signInOnFirstRelease();
  jest.spyOn(keychain, 'setItemAsync').mockRejectedValueOnce(new Error('Keychain busy'));
  expect(await secretStore.read('session')).toBe('old token');
  expect(await secretStore.read('session')).toBe('old token');
  expect(backedUp()).toEqual([]);
});

test.each([
  ['this release', () => secretStore.write('session', 'token')],
  ['the first release', signInOnFirstRelease],
])('a reinstall erases the token that %s left', async (_, signIn) => {
  await signIn();
  await reinstall();
  expect(await secretStore.read('session')).toBeNull();
  expect(values()).toEqual([]);
});
