import type { Page } from '@playwright/test';

/** Text by key. A photo's bytes are in base64. */
export type Disk = Record<string, string>;

const DATABASES = { values: 'home-safety', photos: 'home-safety-photos' };
type Table = keyof typeof DATABASES;

/** Everything that the web build has stored in a table. */
export function readDisk(page: Page, table: Table = 'values'): Promise<Disk> {
  return page.evaluate(
    async ([name, table]) => {
      const done = (request) =>
        new Promise<never>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database: IDBDatabase = await done(indexedDB.open(name));
      const store = database.transaction(table).objectStore(table);
      const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
      database.close();
      const textOf = (value) =>
        table === 'photos' ? btoa(String.fromCharCode(...new Uint8Array(value))) : value;
      return Object.fromEntries(keys.map((key, index) => [key, textOf(values[index])]));
    },
    [DATABASES[table], table],
  );
}

/** Stores these values, from a page of the server's on which the app is not running. */
export async function writeDisk(page: Page, disk: Disk, table: Table = 'values'): Promise<void> {
  await page.evaluate(
    async ([name, table, disk]) => {
      const request = indexedDB.open(name);
      request.onupgradeneeded = () => request.result.createObjectStore(table);
      await new Promise((resolve) => (request.onsuccess = resolve));
      const store = request.result.transaction(table, 'readwrite').objectStore(table);
      const valueOf = (text) =>
        table === 'photos' ? Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0)).buffer : text;
      for (const [key, text] of Object.entries(disk)) store.put(valueOf(text), key);
      await new Promise((resolve) => (store.transaction.oncomplete = resolve));
      request.result.close();
    },
    [DATABASES[table], table, disk] as const,
  );
}

export type DiskFault = 'unreadable' | 'slow' | 'full' | '';

/** Lets a test make storage fail, from now until it says otherwise, across restarts. */
export async function fitFaultyDisk(page: Page): Promise<(fault: DiskFault) => Promise<void>> {
  await page.addInitScript(() => {
    const fault = () => localStorage.getItem('test/disk');
    for (const [method, cause] of [
      ['get', 'unreadable'],
      ['put', 'full'],
    ]) {
      const real = IDBObjectStore.prototype[method];
      IDBObjectStore.prototype[method] = function (...args) {
        if (fault() === cause) throw new DOMException(cause);
        return real.apply(this, args);
      };
    }
    // An open that is answered only once the fault is lifted.
    const open = indexedDB.open.bind(indexedDB);
    indexedDB.open = (...args) => {
      const request = open(...args);
      request.addEventListener('success', function hold(event) {
        if (fault() !== 'slow') return;
        event.stopImmediatePropagation();
        setTimeout(() => request.dispatchEvent(new Event('success')), 100);
      });
      return request;
    };
  });
  return (fault) => page.evaluate((value) => localStorage.setItem('test/disk', value), fault);
}
