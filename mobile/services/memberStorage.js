import AsyncStorage from '@react-native-async-storage/async-storage';
import { memberKey } from '../constants/storageKeys';

/** One member's corner of AsyncStorage. */
export const createMemberStorage = (userId) => {
  const erased = new Set();
  const keyOf = (part) => memberKey(userId, part);

  const storage = {
    getItem: (part) => AsyncStorage.getItem(keyOf(part)),
    setItem: async (part, text) => {
      if (!erased.has(part)) await AsyncStorage.setItem(keyOf(part), text);
    },
    removeItem: (part) => AsyncStorage.removeItem(keyOf(part)),

    readJson: async (part) => JSON.parse(await storage.getItem(part)),
    writeJson: (part, value) => storage.setItem(part, JSON.stringify(value)),

    /** For good: a write that was already on its way cannot put the part back. */
    erase: (parts) => {
      parts.forEach((part) => erased.add(part));
      return AsyncStorage.multiRemove(parts.map(keyOf));
    },
  };
  return storage;
};
