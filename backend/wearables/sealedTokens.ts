import { createCipheriv, createDecipheriv, type KeyObject, randomBytes } from 'node:crypto';
import { ProviderError, type Tokens } from './provider';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** The link's id is authenticated too, so tokens copied to another link do not open. */
export function sealTokens(tokens: Tokens, linkId: string, key: KeyObject): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv).setAAD(Buffer.from(linkId));
  const sealed = Buffer.concat([cipher.update(JSON.stringify(tokens)), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), sealed]).toString('base64');
}

export function openTokens(sealed: string, linkId: string, key: KeyObject): Tokens {
  const bytes = Buffer.from(sealed, 'base64');
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES), { authTagLength: TAG_BYTES })
      .setAAD(Buffer.from(linkId))
      .setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    const plain = Buffer.concat([decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)), decipher.final()]);
    return JSON.parse(plain.toString()) as Tokens;
  } catch {
    // `refused` keeps the tokens for when the right secret is back, and offers the member Reconnect.
    throw new ProviderError('refused', 'The tokens do not open with this SERVER_SECRET');
  }
}
