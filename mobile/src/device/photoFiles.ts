import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFolder } from './photoFolder';

export function photoFolderOf(accountId: string): PhotoFolder {
  // Worked out on each use: iOS moves the documents folder when the app is updated.
  const folder = new Directory(Paths.document, 'photos', accountId);
  const fileOf = (key: string): File => new File(folder, `${key}.jpg`);
  const uriOf = (key: string): string | null => (fileOf(key).exists ? fileOf(key).uri : null);
  return {
    async keep(key, temporaryUri) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(temporaryUri).move(fileOf(key));
    },
    uriOf,
    formPartOf(key) {
      const uri = uriOf(key);
      // React Native's FormData streams a file that is described this way.
      return uri === null ? null : ({ uri, name: `${key}.jpg`, type: 'image/jpeg' } as unknown as Blob);
    },
    remove(key) {
      if (fileOf(key).exists) fileOf(key).delete();
    },
    erase() {
      if (folder.exists) folder.delete();
    },
  };
}
