import * as SecureStore from 'expo-secure-store';

// Android erases these with the app, and the app is left out of its backups.
export const secretStore = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, value) => SecureStore.setItemAsync(key, value),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
