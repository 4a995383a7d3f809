import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from './storage';

export const nativeStorage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),

  async read(keys) {
    if (keys.length === 0) return [];
    const items = await AsyncStorage.multiGet(keys);
    return items.flatMap(([, value]) => value ?? []);
  },

  // The library rejects an empty list.
  async write(items) {
    if (items.length > 0) await AsyncStorage.multiSet(items);
  },

  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
