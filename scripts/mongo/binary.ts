import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { findOnPath, userCache } from '../lib/places';
import { messageOf, Problem } from '../lib/problem';

/** One series does not open another's files, so only this one is accepted. */
export const MONGODB_SERIES = '8.0';
const DOWNLOAD_VERSION = '8.0.17';

const run = promisify(execFile);
const condaPrefix = (): string => userCache(`mongodb-${MONGODB_SERIES}`);
const condaBinary = (): string => path.join(condaPrefix(), 'bin', 'mongod');
const downloadDir = (): string => userCache('mongodb-download');

type Report = (progress: string) => void;
type Source = (report: Report) => string | Promise<string>;

const SOURCES: Record<string, Source> = {
  'an earlier run': fromEarlierRun,
  PATH: () => findOnPath('mongod') ?? fail('no mongod there'),
  'conda-forge': fromConda,
  "MongoDB's download": fromDownload,
};

/** The path of a working `mongod`, installed into the user's cache if need be. */
export async function findMongod(report: Report = console.log): Promise<string> {
  const failures: string[] = [];
  for (const [name, source] of Object.entries(SOURCES)) {
    try {
      const binary = await source(report);
      await checkSeries(binary);
      return binary;
    } catch (error) {
      failures.push(`  - ${name}: ${messageOf(error).split('\n')[0] ?? ''}`);
    }
  }
  throw new Problem(
    [
      `MongoDB ${MONGODB_SERIES} was not found. Tried:`,
      ...failures,
      `Put the mongod of MongoDB ${MONGODB_SERIES} on PATH, or install micromamba, and run this again.`,
      '`npm start` can also use a replica set that you run: set MONGODB_URI to its address.',
    ].join('\n'),
  );
}

async function fromEarlierRun(): Promise<string> {
  if (existsSync(condaBinary())) return condaBinary();
  if (!existsSync(downloadDir())) fail('nothing kept');
  const { DryMongoBinary } = await import('mongodb-memory-server-core');
  const kept = await DryMongoBinary.locateBinary({ version: DOWNLOAD_VERSION, downloadDir: downloadDir() });
  return kept ?? fail('nothing kept');
}

async function fromConda(report: Report): Promise<string> {
  const conda =
    findOnPath('micromamba', 'mamba', 'conda') ?? fail('micromamba, mamba and conda are not installed');
  report(`Installing MongoDB ${MONGODB_SERIES} from conda-forge (first run only)`);
  const channel = ['--override-channels', '--channel', 'conda-forge'];
  await run(conda, [
    'create',
    '--yes',
    '--quiet',
    '--prefix',
    condaPrefix(),
    ...channel,
    `mongodb=${MONGODB_SERIES}`,
  ]);
  return condaBinary();
}

async function fromDownload(report: Report): Promise<string> {
  report(`Downloading MongoDB ${DOWNLOAD_VERSION} (first run only)`);
  const { MongoBinary } = await import('mongodb-memory-server-core');
  return MongoBinary.getPath({ version: DOWNLOAD_VERSION, downloadDir: downloadDir() });
}

async function checkSeries(binary: string): Promise<void> {
  const { stdout } = await run(binary, ['--version']);
  const series = /db version v(\d+\.\d+)/.exec(stdout)?.[1];
  if (series !== MONGODB_SERIES) fail(`${binary} is version ${series ?? 'unknown'}`);
}

function fail(reason: string): never {
  throw new Error(reason);
}
