import { createStore, delMany, getMany, keys, promisifyRequest, type UseStore } from 'idb-keyval';
import type { KeyValueStore } from './keyValueStore';

// AsyncStorage on the web is localStorage, which a few years of records would fill.
const values = createStore('home-safety', 'values');

// Two tabs would write over each other's unsent changes, so a second one waits for the first to close.
const soleTab = new Promise<void>((resolve) => {
  void navigator.locks.request('home-safety', () => new Promise(() => resolve()));
});
const table: UseStore = (mode, work) => soleTab.then(() => values(mode, work));

export const storage: KeyValueStore = {
  keys: () => keys<string>(table),
  read: async (wanted) =>
    (await getMany<string | undefined>([...wanted], table)).map((value) => value ?? null),
  write: (entries) =>
    table('readwrite', (store) => {
      for (const [key, value] of entries) store.put(value, key);
      // Left to commit by itself, it would first wait for the page to draw a frame.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    }),
  remove: (unwanted) => delMany([...unwanted], table),
};
