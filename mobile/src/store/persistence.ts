import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer, type Storage } from 'redux-persist';
import { storage } from '../device/storage';
import { readSaved } from './savedValues';

/** The form of everything that this release stores on a phone. Raise it together with a migration. */
const STORAGE_FORMAT = 1;

export type SavedSlice = Record<string, unknown>;

// redux-persist stores an object whose values are JSON texts.
function decodeSlice(json: unknown): SavedSlice {
  const entries = Object.entries(json as Record<string, string>);
  return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)]));
}

export function readSlices(
  keys: readonly string[],
  onDamage: () => void,
): Promise<(SavedSlice | undefined)[]> {
  return readSaved(storage, keys, decodeSlice, onDamage);
}

export function writeSlice(key: string, slice: object): Promise<void> {
  const texts = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
  return storage.write([[key, JSON.stringify(Object.fromEntries(texts))]]);
}

/** Refuses data from a later release, which this one could only spoil. */
export async function checkStorageFormat(): Promise<void> {
  const [format] = await storage.read(['format']);
  if (Number(format) > STORAGE_FORMAT) throw new Error('The saved data is from a later release.');
  if (format === null) await storage.write([['format', String(STORAGE_FORMAT)]]);
}

/** Keeps slices on disk through redux-persist, and knows which of them the phone failed to store. */
export class SliceKeeper {
  private readonly stored = new Map<string, string>();
  private readonly unwritten = new Map<string, string>();

  constructor(private readonly onWriteFail: (error: unknown) => void) {}

  /**
   * redux-persist treats a failed or slow read as an empty one, then overwrites the data. So it is handed
   * a state that has been read already, and never reads for itself.
   */
  keep(key: string, reducer: Reducer, saved: SavedSlice | undefined): Reducer {
    const engine: Storage = {
      getItem: () => Promise.reject(new Error('Slices are read before the store is made.')),
      setItem: (_, text: string) => this.write(key, text),
      removeItem: () => storage.remove([key]),
    };
    const getStoredState = (): Promise<PersistedState> => Promise.resolve(saved as PersistedState);
    return persistReducer(
      {
        key,
        storage: engine,
        version: STORAGE_FORMAT,
        timeout: 0,
        getStoredState,
        writeFailHandler: this.onWriteFail,
      },
      reducer,
    ) as Reducer;
  }

  /** Tries the failed writes again. True when none is left. */
  async catchUp(): Promise<boolean> {
    await Promise.all(
      [...this.unwritten].map(([key, text]) => this.write(key, text).catch(this.onWriteFail)),
    );
    return this.unwritten.size === 0;
  }

  private async write(key: string, text: string): Promise<void> {
    if (this.stored.get(key) === text && !this.unwritten.has(key)) return;
    this.unwritten.set(key, text);
    await storage.write([[key, text]]);
    this.stored.set(key, text);
    if (this.unwritten.get(key) === text) this.unwritten.delete(key);
  }
}
