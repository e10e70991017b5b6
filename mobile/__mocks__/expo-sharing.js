// expo-sharing's shareAsync, which settles when the sheet closes, whatever was chosen on it.
import { fakeDisk } from 'expo-file-system';
import { Platform } from 'react-native';

/** Each is `{ url, options, close() }`, while it is open. */
export const openSheets = new Set();

export const shareAsync = async (url, options = {}) => {
  if (Platform.OS === 'android' && openSheets.size > 0) {
    throw new Error('Another share request is being processed now.');
  }
  if (!(url in fakeDisk.files())) throw new Error('You don’t have access to the provided file');
  await new Promise((resolve) => {
    const sheet = { url, options, close: () => resolve(openSheets.delete(sheet)) };
    openSheets.add(sheet);
  });
};
