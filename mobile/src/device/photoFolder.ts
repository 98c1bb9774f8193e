/** One account's photos on this phone, by key. */
export interface PhotoFolder {
  /** Takes over a temporary file. */
  keep(key: string, temporaryUri: string): Promise<void>;
  /** For showing it. Null if it is not here. */
  uriOf(key: string): Promise<string | null>;
  /** For a multipart upload. Null if it is not here. */
  formPartOf(key: string): Promise<Blob | null>;
  remove(key: string): Promise<void>;
  erase(): Promise<void>;
}
