import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { type Document, MongoClient, MongoServerSelectionError } from 'mongodb';
import { LOOPBACK } from '../lib/ports';
import { Problem } from '../lib/problem';
import { until } from '../lib/until';

export const SET_NAME = 'home-safety';

export interface MongodOptions {
  binary: string;
  folder: string;
  port: number;
  cacheGb: number;
  /** Keeps Ctrl-C from reaching it, so that its users can stop first. It then outlives a killed parent. */
  detached?: boolean;
}

export interface Mongod {
  pid: number;
  stop(signal: NodeJS.Signals): Promise<void>;
}

/** May pass: the last run can hold the folder for a moment while it starts or stops. */
export class MongodUnavailable extends Problem {}

export const hostOf = (port: number): string => `${LOOPBACK}:${port}`;
export const filesOf = (folder: string): string => path.join(folder, 'db');

/** Resolves once the process answers. */
export async function spawnMongod({
  binary,
  folder,
  port,
  cacheGb,
  detached,
}: MongodOptions): Promise<Mongod> {
  await mkdir(filesOf(folder), { recursive: true });
  const log = path.join(folder, 'mongod.log');
  const flags = [
    `--dbpath=${filesOf(folder)}`,
    `--logpath=${log}`,
    `--port=${port}`,
    `--bind_ip=${LOOPBACK}`,
    `--replSet=${SET_NAME}`,
    `--wiredTigerCacheSizeGB=${cacheGb}`,
    '--logappend',
    '--quiet',
    '--oplogSize=256',
    '--setParameter=diagnosticDataCollectionEnabled=false',
    '--setParameter=shutdownTimeoutMillisForSignaledShutdown=0',
    ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
  ];
  const child = spawn(binary, flags, { stdio: 'ignore', detached });
  const killNow = (): void => void child.kill(detached ? 'SIGTERM' : 'SIGKILL');
  process.once('exit', killNow);
  const exited = once(child, 'exit').finally(() => process.off('exit', killNow));

  const pid = await until('MongoDB to start', () => {
    const ending = child.exitCode ?? child.signalCode;
    if (ending !== null)
      throw new MongodUnavailable(`MongoDB stopped while starting (${ending}). See ${log}`);
    return pidServing(folder, port);
  });
  return {
    pid,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

/** The process id of the mongod that serves this folder on this port, if one does. */
export async function pidServing(folder: string, port: number): Promise<number | undefined> {
  const options = await ask(port, { getCmdLineOpts: 1 });
  const argv = (options?.argv ?? []) as string[];
  if (!argv.includes(`--dbpath=${filesOf(folder)}`)) return undefined;
  const status = await ask(port, { serverStatus: 1 });
  return status && Number(status.pid);
}

/** Runs an admin command on one node. Undefined when the node does not answer. */
export async function ask(port: number, command: Document): Promise<Document | undefined> {
  const client = new MongoClient(`mongodb://${hostOf(port)}`, {
    directConnection: true,
    serverSelectionTimeoutMS: 500,
  });
  try {
    return await client.db('admin').command(command);
  } catch (error) {
    if (error instanceof MongoServerSelectionError) return undefined;
    throw error;
  } finally {
    await client.close();
  }
}
