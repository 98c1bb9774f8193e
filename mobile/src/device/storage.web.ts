import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from './keyValueStore';

// AsyncStorage on the web is localStorage, which a few years of records would fill.
const table = createStore('home-safety', 'values');

export const storage: KeyValueStore = {
  keys: () => keys<string>(table),
  read: async (wanted) =>
    (await getMany<string | undefined>([...wanted], table)).map((value) => value ?? null),
  write: (entries) => setMany(entries, table),
  remove: (unwanted) => delMany([...unwanted], table),
};
