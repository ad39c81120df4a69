import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),

  async getItems(keys) {
    if (keys.length === 0) return [];
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },

  setItem: (key, value) => AsyncStorage.setItem(key, value),

  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },

  async listKeys(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  },
};
