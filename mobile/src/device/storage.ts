import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './keyValueStore';

// AsyncStorage throws on an empty list.
export const storage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    const found = new Map(keys.length ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => found.get(key) ?? null);
  },
  async write(entries) {
    if (entries.length) await AsyncStorage.multiSet(entries);
  },
  async remove(keys) {
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },
};
