import { JOURNEY_PASSWORD } from '../../e2e/support/password';
import { withCleanup } from '../lib/cleanup';
import { stopRequest } from '../lib/stopRequest';
import { startSandbox } from '../local/server';

/** The server that Playwright starts. Every journey signs up from one address, hence the wide limits. */
export async function run(): Promise<void> {
  const stopped = stopRequest();
  await withCleanup(async (cleanup) => {
    const chosen = {
      demoPassword: JOURNEY_PASSWORD,
      rateLimitScale: 1000,
      bcryptCost: 4,
      logStream: process.stderr,
    };
    const { url, settings } = await startSandbox(cleanup, chosen);
    console.log(`Database: ${settings.mongoUri}\nReady: ${url}`);
    await stopped;
  });
}
