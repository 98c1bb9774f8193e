/** The phone's files, by URI, as the stand-ins for expo-file-system and the image manipulator see them. */
export const files = new Map<string, unknown>();
const folders = new Set<string>();

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export const fileSystem = {
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
  Directory: class {
    uri: string;
    constructor(...parts) {
      this.uri = uriOf(parts);
    }
    get exists() {
      return folders.has(this.uri);
    }
    create() {
      folders.add(this.uri);
    }
    delete() {
      if (!folders.delete(this.uri)) throw new Error('No such folder');
      for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
    }
  },
  File: class {
    uri: string;
    constructor(...parts) {
      this.uri = uriOf(parts);
    }
    get exists() {
      return files.has(this.uri);
    }
    async move({ uri }) {
      if (!folders.has(uri.slice(0, uri.lastIndexOf('/')))) throw new Error('No such folder');
      files.set(uri, files.get(this.uri));
      this.delete();
    }
    delete() {
      if (!files.delete(this.uri)) throw new Error('No such file');
    }
  },
};

/** Saves, in place of a picture, what was done to it. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(from) {
      const picture = { from };
      const saveAsync = async ({ format }) => {
        files.set('file:///cache/resized.jpg', { ...picture, format });
        return { uri: 'file:///cache/resized.jpg' };
      };
      return {
        resize: (size) => Object.assign(picture, size),
        renderAsync: async () => ({ saveAsync, release: jest.fn() }),
        release: jest.fn(),
      };
    },
  },
};
