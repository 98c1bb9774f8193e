import { createHash } from 'node:crypto';

/** A one-way name for random ids and codes. Not for anything that can be guessed, such as a password. */
export function digestOf(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}
