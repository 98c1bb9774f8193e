import type { KeyValueStore } from '../../mobile/src/device/keyValueStore';

/** A phone's storage, which can fill up, fail to read, or lose power between two writes. */
export class MemoryDisk {
  readonly values = new Map<string, string>();
  isFull = false;
  failsToRead = false;

  /** A handle for one launch of the app. Once `isOn` says no, nothing more gets through. */
  attach(isOn: () => boolean): KeyValueStore {
    const guard = async (fault = false): Promise<void> => {
      await Promise.resolve();
      if (fault || !isOn()) throw new Error('The storage did not answer.');
    };
    return {
      keys: () => guard(this.failsToRead).then(() => [...this.values.keys()]),
      read: (keys) => guard(this.failsToRead).then(() => keys.map((key) => this.values.get(key) ?? null)),
      // Key by key, as on iOS, where several writes are not one transaction.
      write: async (entries) => {
        for (const [key, value] of entries) await guard(this.isFull).then(() => this.values.set(key, value));
      },
      remove: async (keys) => {
        for (const key of keys) await guard().then(() => this.values.delete(key));
      },
    };
  }
}
