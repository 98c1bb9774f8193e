import { MongoServerError } from 'mongodb';
import { until } from '../lib/until';
import { ask, hostOf, SET_NAME } from './mongod';

const DEFAULT_DATABASE = 'home-safety';

export function uriOf(ports: number[], database = DEFAULT_DATABASE): string {
  return `mongodb://${ports.map(hostOf).join(',')}/${database}?replicaSet=${SET_NAME}`;
}

/** The same servers, another database. */
export function withDatabase(uri: string, database: string): string {
  return uri.replace(/^(mongodb:\/\/[^/]+)\/[^?]*/, `$1/${database}`);
}

/** Forms the set, or points a stored one at today's ports, and waits until it takes writes. */
export async function formSet(ports: [number, ...number[]]): Promise<void> {
  const config = {
    _id: SET_NAME,
    members: ports.map((port, _id) => ({ _id, host: hostOf(port) })),
    settings: { electionTimeoutMillis: 2000, heartbeatIntervalMillis: 500 },
  };
  await until('MongoDB to accept its replica set', async () => {
    try {
      return await ask(ports[0], { replSetInitiate: config });
    } catch (error) {
      if (!hasCodeName(error, 'AlreadyInitialized')) return stillLoading(error);
      return pointAt(ports[0], config).catch(stillLoading);
    }
  });
  await primaryOf(ports);
}

async function pointAt(port: number, config: { members: { host: string }[] }): Promise<unknown> {
  const stored = (await ask(port, { replSetGetConfig: 1 }))?.config as typeof config | undefined;
  if (!stored) return false;
  if (stored.members[0]?.host === config.members[0]?.host) return true;
  return ask(port, { replSetReconfig: { ...stored, members: config.members }, force: true });
}

/** Waits for an election to end, and gives the winner's port. */
export function primaryOf(ports: number[]): Promise<number> {
  return until('a MongoDB primary', async () => {
    const replies = await Promise.all(ports.map((port) => ask(port, { hello: 1 })));
    return ports.find((_, index) => replies[index]?.isWritablePrimary);
  });
}

/** A node answers for a moment before it has read its stored configuration. */
function stillLoading(error: unknown): false {
  if (hasCodeName(error, 'NotYetInitialized', 'ConfigurationInProgress', 'NodeNotFound')) return false;
  throw error;
}

function hasCodeName(error: unknown, ...names: string[]): boolean {
  return error instanceof MongoServerError && names.includes(error.codeName ?? '');
}
