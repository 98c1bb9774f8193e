import { mkdir, readFile, realpath } from 'node:fs/promises';
import path from 'node:path';
import { readJson, writeJson } from '../lib/jsonFile';
import { freePort } from '../lib/ports';
import { Problem } from '../lib/problem';
import { until } from '../lib/until';
import { findMongod, MONGODB_SERIES } from './binary';
import { filesOf, type Mongod, MongodExited, pidServing, spawnMongod } from './mongod';
import { formSet, uriOf } from './replicaSet';

interface Note {
  series: string;
  port: number;
}

const LOCK_WAIT_MS = 20_000;

/** A one-node replica set whose data stays in `place`. Takes over a mongod that a killed run left there. */
export async function startLastingMongo(place: string): Promise<{ uri: string; stop(): Promise<void> }> {
  await mkdir(place, { recursive: true });
  const folder = await realpath(place);
  const deadline = Date.now() + LOCK_WAIT_MS;
  const { port, mongod } = await until('MongoDB', () =>
    adoptOrSpawn(folder).catch((error: unknown) => {
      // The last run's mongod holds the folder's lock while it starts or stops.
      if (error instanceof MongodExited && Date.now() < deadline) return undefined;
      throw error;
    }),
  );
  await formSet([port]);
  return { uri: uriOf([port]), stop: () => mongod.stop('SIGTERM') };
}

async function adoptOrSpawn(folder: string): Promise<{ port: number; mongod: Mongod }> {
  const noteFile = path.join(folder, 'server.json');
  const note = await readJson<Note>(noteFile);
  if (note && note.series !== MONGODB_SERIES) {
    throw new Problem(
      `The data in ${folder} was written by MongoDB ${note.series}, which ${MONGODB_SERIES} cannot open. ` +
        'Serve it with that version and set MONGODB_URI, or set DATA_DIR to a new folder.',
    );
  }
  if (note) {
    const pid = await pidServing(folder, note.port);
    if (pid) return { port: note.port, mongod: adopted(folder, pid) };
  }
  const binary = await findMongod();
  // The port is noted first, so that a run killed during start-up still leaves it for the next.
  const port = await freePort(note?.port).catch(() => freePort());
  await writeJson(noteFile, { series: MONGODB_SERIES, port });
  return { port, mongod: await spawnMongod({ binary, folder, port, cacheGb: 0.5, detached: true }) };
}

function adopted(folder: string, pid: number): Mongod {
  const lock = path.join(filesOf(folder), 'mongod.lock');
  return {
    pid,
    async stop(signal) {
      process.kill(pid, signal);
      await until('MongoDB to stop', async () => (await readFile(lock, 'utf8')) === '');
    },
  };
}
