import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from './storage';

export const nativeStorage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),

  async read(keys) {
    return keys.length > 0 ? AsyncStorage.multiGet(keys) : [];
  },

  // The library rejects an empty list.
  async write(items) {
    if (items.length > 0) await AsyncStorage.multiSet(items);
  },

  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
