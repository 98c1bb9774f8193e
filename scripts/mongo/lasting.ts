import { once } from 'node:events';
import { mkdir, readFile, realpath } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { readJson, writeJson } from '../lib/jsonFile';
import { freePort, LOOPBACK } from '../lib/ports';
import { Problem } from '../lib/problem';
import { until } from '../lib/until';
import { findMongod, MONGODB_SERIES } from './binary';
import { filesOf, type Mongod, MongodUnavailable, pidServing, spawnMongod } from './mongod';
import { formSet, uriOf } from './replicaSet';

interface Note {
  series: string;
  port: number;
  /** Held open by the command that uses the folder. However that command ends, the port is freed. */
  userPort: number;
}

export interface LastingMongo {
  uri: string;
  stop(): Promise<void>;
}

/** How long the last run may take to finish starting or stopping. */
const HANDOVER_MS = 15_000;

const noteFile = (folder: string): string => path.join(folder, 'server.json');

/** The address of the database in `place`, if a running command has it open. */
export async function uriIfInUse(place: string): Promise<string | undefined> {
  const note = await readJson<Note>(noteFile(place));
  if (!note || (await freePort(note.userPort).catch(() => false))) return undefined;
  return (await pidServing(await realpath(place), note.port)) ? uriOf([note.port]) : undefined;
}

/** A one-node replica set whose data stays in `place`. Takes over a mongod that a killed run left there. */
export async function startLastingMongo(place: string): Promise<LastingMongo> {
  await mkdir(place, { recursive: true });
  const folder = await realpath(place);
  const deadline = Date.now() + HANDOVER_MS;
  const inUse = createServer().listen(0, LOOPBACK).unref();
  await once(inUse, 'listening');
  const { port, mongod } = await until('MongoDB', () =>
    adoptOrSpawn(folder, (inUse.address() as AddressInfo).port).catch((error: unknown) => {
      if (error instanceof MongodUnavailable && Date.now() < deadline) return undefined;
      throw error;
    }),
  );
  await formSet([port]);
  return { uri: uriOf([port]), stop: () => mongod.stop('SIGTERM').finally(() => inUse.close()) };
}

async function adoptOrSpawn(folder: string, userPort: number): Promise<{ port: number; mongod: Mongod }> {
  const note = await readJson<Note>(noteFile(folder));
  const writeNote = (port: number): Promise<void> =>
    writeJson(noteFile(folder), { series: MONGODB_SERIES, port, userPort });
  if (note && note.series !== MONGODB_SERIES) {
    throw new Problem(
      `The data in ${folder} was written by MongoDB ${note.series}, which ${MONGODB_SERIES} cannot open. ` +
        'Serve it with that version and set MONGODB_URI, or set DATA_DIR to a new folder.',
    );
  }
  if (note?.userPort !== userPort && (await uriIfInUse(folder))) {
    throw new MongodUnavailable(
      `Another run is using ${folder}. Stop it, or set DATA_DIR to another folder.`,
    );
  }
  const pid = note && (await pidServing(folder, note.port));
  if (note && pid) {
    await writeNote(note.port);
    return { port: note.port, mongod: adopted(folder, pid) };
  }
  const binary = await findMongod();
  const port = await freePort(note?.port).catch(() => freePort());
  // Noted before the start, so that a run killed during it still leaves the port for the next.
  await writeNote(port);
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
