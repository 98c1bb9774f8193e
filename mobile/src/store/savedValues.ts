import type { KeyValueStore } from '../device/keyValueStore';

/** Turns stored text into a value, or throws if it is damaged. */
export type Decode<T> = (json: unknown) => T;

/**
 * Reads JSON values. A failed read rejects and changes nothing. A damaged value is moved aside, never
 * overwritten, and reads as missing once `onDamage` has dealt with it.
 */
export async function readSaved<T>(
  storage: KeyValueStore,
  keys: readonly string[],
  decode: Decode<T>,
  onDamage: () => Promise<void> | void,
): Promise<(T | undefined)[]> {
  const damaged: [string, string][] = [];
  const texts = await storage.read(keys);
  const values = keys.map((key, index) => {
    const text = texts[index] ?? null;
    try {
      return text === null ? undefined : decode(JSON.parse(text));
    } catch {
      damaged.push([key, text ?? '']);
      return undefined;
    }
  });
  if (damaged.length) {
    await onDamage();
    await storage.write(damaged.map(([key, text]) => [`${key}${DAMAGED_SUFFIX}`, text]));
    await storage.remove(damaged.map(([key]) => key));
  }
  return values;
}

export const DAMAGED_SUFFIX = '#damaged';

/** Everything stored for one account starts with this. */
export function accountPrefix(accountId: string): string {
  return `account/${accountId}/`;
}
