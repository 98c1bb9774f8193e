import { MongoClient } from 'mongodb';
import { readWearableSettings } from '../../backend/wearables/settings';
import { buildWeb } from '../build/web';
import { type Cleanup, withCleanup } from '../lib/cleanup';
import { messageOf, Problem } from '../lib/problem';
import { stopRequest } from '../lib/stopRequest';
import { databaseFolder, openDataDir } from '../local/dataDir';
import { chosenPort } from '../local/port';
import { lastingSecrets } from '../local/secrets';
import { announce, startLocalServer } from '../local/server';
import { startLastingMongo } from '../mongo';

export async function run(): Promise<void> {
  const port = await chosenPort('npm start');
  const dataDir = await openDataDir();
  const secrets = await lastingSecrets(dataDir);
  await buildWeb();

  const stopped = stopRequest();
  await withCleanup(async (cleanup) => {
    const mongoUri = await database(cleanup, dataDir);
    const settings = { ...secrets, port, mongoUri, wearables: readWearableSettings(process.env) };
    const place = process.env.MONGODB_URI ? 'the database at MONGODB_URI' : dataDir;
    announce(await startLocalServer(cleanup, settings), settings, `Data is kept in ${place}. Ctrl-C stops.`);
    await stopped;
  });
}

async function database(cleanup: Cleanup, dataDir: string): Promise<string> {
  const given = process.env.MONGODB_URI;
  if (given) {
    await checkReplicaSet(given).catch((error: unknown) => {
      throw new Problem(
        `The MongoDB at MONGODB_URI cannot be used: ${messageOf(error)}\n` +
          'Start it as a replica set, or unset MONGODB_URI to have one started for you.',
      );
    });
    return given;
  }
  console.log('Starting MongoDB');
  const mongo = await startLastingMongo(databaseFolder(dataDir));
  cleanup.add(() => mongo.stop());
  return mongo.uri;
}

async function checkReplicaSet(uri: string): Promise<void> {
  const client = new MongoClient(uri, { serverSelectionTimeoutMS: 5000 });
  const hello = await client
    .db()
    .command({ hello: 1 })
    .finally(() => client.close());
  if (!hello.setName && hello.msg !== 'isdbgrid') throw new Error('it is not a replica set');
}
