import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../lib/places';
import { messageOf, Problem } from '../lib/problem';

export async function openDataDir(): Promise<string> {
  const dataDir = path.resolve(ROOT, process.env.DATA_DIR || '.data');
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error: unknown) => {
    throw new Problem(`Set DATA_DIR to a folder that can be written: ${messageOf(error)}`);
  });
  return dataDir;
}

export const databaseFolder = (dataDir: string): string => path.join(dataDir, 'mongodb');
