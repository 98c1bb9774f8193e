import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../lib/places';
import { type Invocation, mustRun } from '../lib/tools';

export interface WebBuild extends Invocation {
  name: string;
  folder: string;
}

export const APP: WebBuild = {
  name: 'the app for the browser',
  folder: 'mobile',
  command: ['expo', 'export', '--platform', 'web', '--output-dir', 'dist'],
};
export const WEBSITE: WebBuild = { name: 'the website', folder: 'website', command: ['vite', 'build'] };

/** Settings meant for a phone build are kept out: the web build always calls its own origin. */
const BUILD_ENV = {
  NODE_ENV: 'production',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: undefined,
  EXPO_PUBLIC_SENTRY_DSN: undefined,
};

const NOT_INPUTS = /^(\..*|node_modules|dist|test|android|ios|.*\.tsbuildinfo)$/;

export const outputOf = (build: WebBuild): string => path.join(ROOT, build.folder, 'dist');

async function buildIfStale(build: WebBuild): Promise<void> {
  const stamp = path.join(outputOf(build), '.inputs');
  const inputs = await digestOf([build.folder, 'domain/src']);
  if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === inputs) return;
  console.log(`Building ${build.name}`);
  await mustRun({ ...build, env: BUILD_ENV });
  await writeFile(stamp, inputs);
}

export async function buildWeb(): Promise<void> {
  await Promise.all([APP, WEBSITE].map(buildIfStale));
}

/** By content, since a checkout or a rebase changes file times without changing files. */
async function digestOf(folders: string[]): Promise<string> {
  const hash = createHash('sha256');
  const files = ['package-lock.json', ...(await Promise.all(folders.map(filesIn))).flat()];
  for (const file of files.sort()) hash.update(file).update(await readFile(path.join(ROOT, file)));
  return hash.digest('hex');
}

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(path.join(ROOT, folder), { withFileTypes: true });
  const found = entries
    .filter((entry) => !NOT_INPUTS.test(entry.name))
    .map(async (entry) => {
      const place = path.join(folder, entry.name);
      return entry.isDirectory() ? filesIn(place) : [place];
    });
  return (await Promise.all(found)).flat();
}
