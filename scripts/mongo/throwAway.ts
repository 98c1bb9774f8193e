import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort } from '../lib/ports';
import { findMongod } from './binary';
import { spawnMongod } from './mongod';
import { formSet, primaryOf, uriOf } from './replicaSet';

export interface MongoNode {
  port: number;
  /** As a power cut would. */
  kill(): Promise<void>;
  /** Starts a killed node again, on its data and port. */
  restart(): Promise<void>;
}

export interface ThrowAwayMongo {
  uri: string;
  nodes: MongoNode[];
  /** Waits for an election if there is one. */
  primary(): Promise<MongoNode>;
  stop(): Promise<void>;
}

/** A replica set on free ports, whose data goes when it stops. */
export async function startThrowAwayMongo({
  nodes: count = 1,
  cacheGb = 0.25,
}: { nodes?: 1 | 3; cacheGb?: number } = {}): Promise<ThrowAwayMongo> {
  const binary = await findMongod();
  const folder = await mkdtemp(path.join(tmpdir(), 'home-safety-mongo-'));
  const nodes = await Promise.all(
    Array.from({ length: count }, async (_, index): Promise<MongoNode> => {
      const options = { binary, cacheGb, folder: path.join(folder, String(index)), port: await freePort() };
      let mongod = await spawnMongod(options);
      return {
        port: options.port,
        kill: () => mongod.stop('SIGKILL'),
        async restart() {
          mongod = await spawnMongod(options);
        },
      };
    }),
  );
  const ports = nodes.map((node) => node.port) as [number, ...number[]];
  await formSet(ports);
  return {
    uri: uriOf(ports),
    nodes,
    primary: async () => nodes[ports.indexOf(await primaryOf(ports))] as MongoNode,
    async stop() {
      await Promise.all(nodes.map((node) => node.kill()));
      await rm(folder, { recursive: true, force: true });
    },
  };
}
