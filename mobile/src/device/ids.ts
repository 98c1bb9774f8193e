import { randomUUID } from 'expo-crypto';

/** 32 hexadecimal digits, made on the phone so that sending something twice stores it once. */
export function newId(): string {
  return randomUUID().replaceAll('-', '');
}
