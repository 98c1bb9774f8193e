import { withCleanup } from '../lib/cleanup';
import { LOOPBACK } from '../lib/ports';
import { databaseFolder, openDataDir } from '../local/dataDir';
import { DEFAULT_PORT } from '../local/port';
import { startLastingMongo, uriIfInUse } from '../mongo';

/** Runs `operator`, `backup` or `restore` on the data of `npm start`, or on MONGODB_URI if that is set. */
export async function run([program = '', ...words]: string[]): Promise<void> {
  await withCleanup(async (cleanup) => {
    if (!process.env.MONGODB_URI) {
      const folder = databaseFolder(await openDataDir());
      // A restore must have the database to itself.
      let uri = program === 'restore' ? undefined : await uriIfInUse(folder);
      if (!uri) {
        const mongo = await startLastingMongo(folder);
        cleanup.add(() => mongo.stop());
        uri = mongo.uri;
      }
      process.env.MONGODB_URI = uri;
      process.env.PUBLIC_URL ||= `http://${LOOPBACK}:${process.env.PORT || DEFAULT_PORT}`;
    }
    process.argv.splice(2, Infinity, ...words);
    await import(`../../backend/scripts/${program}.ts`);
  });
}
