export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** One value for each key, in order; null where there is none. Rejects when the read fails. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}
