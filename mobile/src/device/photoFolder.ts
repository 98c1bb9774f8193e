/** The phone's file calls answer at once, and the browser's later. */
type Awaitable<Value> = Value | Promise<Value>;

/** One account's photos on this phone, by key. */
export interface PhotoFolder {
  /** Takes over a temporary file. */
  keep(key: string, temporaryUri: string): Promise<void>;
  /** For showing it. Null if it is not here. */
  uriOf(key: string): Awaitable<string | null>;
  /** For a multipart upload. Null if it is not here. */
  formPartOf(key: string): Awaitable<Blob | null>;
  remove(key: string): Awaitable<void>;
  erase(): Awaitable<void>;
}
