import { createStore, del, get, set } from 'idb-keyval';
import type { PhotoFolder } from './photoFolder';

// A picked photo is a blob: URL, which dies with the page, so the bytes are stored.
const table = createStore('home-safety-photos', 'photos');
const urls = new Map<string, string>();

function forgetUrls(prefix: string): void {
  for (const [path, url] of urls) {
    if (!path.startsWith(prefix)) continue;
    URL.revokeObjectURL(url);
    urls.delete(path);
  }
}

export function photoFolderOf(accountId: string): PhotoFolder {
  const pathOf = (key: string): string => `${accountId}/${key}`;
  const formPartOf = async (key: string): Promise<Blob | null> => {
    const bytes = await get<ArrayBuffer>(pathOf(key), table);
    return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
  };
  return {
    async keep(key, temporaryUri) {
      await set(pathOf(key), await (await fetch(temporaryUri)).arrayBuffer(), table);
      urls.set(pathOf(key), temporaryUri);
    },
    async uriOf(key) {
      const blob = urls.has(pathOf(key)) ? null : await formPartOf(key);
      if (blob) urls.set(pathOf(key), URL.createObjectURL(blob));
      return urls.get(pathOf(key)) ?? null;
    },
    formPartOf,
    remove(key) {
      forgetUrls(pathOf(key));
      return del(pathOf(key), table);
    },
    erase() {
      forgetUrls(pathOf(''));
      return del(IDBKeyRange.bound(pathOf(''), pathOf('\uffff')) as unknown as IDBValidKey, table);
    },
  };
}
