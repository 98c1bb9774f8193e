import * as SecureStore from 'expo-secure-store';

// Background runs need the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(accountId: string): Promise<string | null> {
  return SecureStore.getItemAsync(`token.${accountId}`, OPTIONS);
}

export function keepToken(accountId: string, token: string): Promise<void> {
  return SecureStore.setItemAsync(`token.${accountId}`, token, OPTIONS);
}

export function clearToken(accountId: string): Promise<void> {
  return SecureStore.deleteItemAsync(`token.${accountId}`, OPTIONS);
}
