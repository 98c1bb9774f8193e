import type { Page } from '@playwright/test';

/** Everything that the web build has stored, by key. */
export function readDisk(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise<never>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database: IDBDatabase = await done(indexedDB.open('home-safety'));
    const values = database.transaction('values').objectStore('values');
    const [keys, texts]: string[][] = await Promise.all([done(values.getAllKeys()), done(values.getAll())]);
    database.close();
    return Object.fromEntries(keys.map((key, index) => [key, texts[index]]));
  });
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
