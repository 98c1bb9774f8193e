import { availableParallelism } from 'node:os';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import type { Context } from '../context';

// A hash keeps a core busy. A burst of sign-ins must leave most of the machine, and of Node's four worker
// threads, for other requests.
const inTurn = pLimit(availableParallelism() >= 8 ? 2 : 1);

// Keyboards differ in how they encode an accented letter.
const normalized = (password: string): string => password.normalize('NFC');

export function hashPassword(password: string, { settings }: Context): Promise<string> {
  return inTurn(() => bcrypt.hash(normalized(password), settings.bcryptCost));
}

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function passwordMatches(
  password: string,
  hash: string | undefined,
  context: Context,
): Promise<boolean> {
  if (hash) return inTurn(() => bcrypt.compare(normalized(password), hash));
  await hashPassword(password, context);
  return false;
}
