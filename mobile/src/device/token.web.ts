import { storage } from './storage';

// A browser has no keychain.
export async function readToken(accountId: string): Promise<string | null> {
  const [token] = await storage.read([`token/${accountId}`]);
  return token ?? null;
}

export function keepToken(accountId: string, token: string): Promise<void> {
  return storage.write([[`token/${accountId}`, token]]);
}

export function clearToken(accountId: string): Promise<void> {
  return storage.remove([`token/${accountId}`]);
}
