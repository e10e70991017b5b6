import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Left out of backups. The first release used the default service and accessibility, and an update
// cannot change an item's accessibility, so these items have a service of their own.
const THIS_DEVICE = {
  keychainService: 'this-device',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

// The keychain outlives the app, and AsyncStorage does not. An install that has signed anyone in
// holds this key, or else the member's own keys from the first release.
const INSTALL_KEY = 'install';
const isNewInstall = async () => (await AsyncStorage.getAllKeys()).length === 0;

const write = async (key, value) => {
  await AsyncStorage.setItem(INSTALL_KEY, 'true');
  await SecureStore.setItemAsync(key, value, THIS_DEVICE);
  await SecureStore.deleteItemAsync(key);
};

const remove = async (key) => {
  await SecureStore.deleteItemAsync(key);
  await SecureStore.deleteItemAsync(key, THIS_DEVICE);
};

const read = async (key) => {
  if (await isNewInstall()) await remove(key);
  const fromFirstRelease = await SecureStore.getItemAsync(key);
  if (fromFirstRelease === null) return SecureStore.getItemAsync(key, THIS_DEVICE);
  // A move that fails leaves the old item, and is tried again at the next launch.
  await write(key, fromFirstRelease).catch(() => {});
  return fromFirstRelease;
};

export const secretStore = { read, write, remove };
