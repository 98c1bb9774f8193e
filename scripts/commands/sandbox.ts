import { withCleanup } from '../lib/cleanup';
import { stopRequest } from '../lib/stopRequest';
import { chosenPort } from '../local/port';
import { announce, startSandbox } from '../local/server';

export async function run(): Promise<void> {
  const port = await chosenPort('npm run sandbox');
  const stopped = stopRequest();
  await withCleanup(async (cleanup) => {
    const { url, settings } = await startSandbox(cleanup, { port, labelsFile: process.env.LABELS_FILE });
    announce(url, settings, 'Labels and wearables are stand-ins. Ctrl-C stops and erases everything.');
    await stopped;
  });
}
