import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_PEOPLE } from '../../backend/scripts/seed';
import type { SettingsInput } from '../../backend/settings';
import { startServer } from '../../backend/start';
import { APP, buildWeb, outputOf, WEBSITE } from '../build/web';
import type { Cleanup } from '../lib/cleanup';
import { startThrowAwayMongo } from '../mongo';
import { newSecrets } from './secrets';
import { startStandIns } from './standIns';

/** The API, the website and the app's web build, on loopback. Returns their address. */
export async function startLocalServer(cleanup: Cleanup, settings: SettingsInput): Promise<string> {
  console.log('Starting the server');
  const server = await startServer({
    logLevel: process.env.LOG_LEVEL ?? 'warn',
    websiteDir: outputOf(WEBSITE),
    appDir: outputOf(APP),
    ...settings,
  });
  cleanup.add(() => server.close());
  return server.url;
}

/** The same server on a throw-away database, with stand-ins for every outside service. */
export async function startSandbox(
  cleanup: Cleanup,
  { labelsFile, ...chosen }: Partial<SettingsInput> & { labelsFile?: string },
): Promise<{ url: string; settings: SettingsInput }> {
  const secrets = newSecrets();
  const standIns = await startStandIns(cleanup, labelsFile);
  console.log('Starting MongoDB');
  const mongo = await startThrowAwayMongo();
  cleanup.add(() => mongo.stop());
  await buildWeb();
  const appDir = await appUsingLabelsAt(standIns.labelsUrl, await cleanup.newFolder());
  const settings = { ...secrets, ...standIns, mongoUri: mongo.uri, appDir, ...chosen };
  return { url: await startLocalServer(cleanup, settings), settings };
}

/** One build serves every mode: the app reads the label service's address from its page. */
async function appUsingLabelsAt(labelsUrl: string, folder: string): Promise<string> {
  await cp(outputOf(APP), folder, { recursive: true });
  const page = path.join(folder, 'index.html');
  const tag = `<meta name="label-service" content="${labelsUrl}">`;
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tag}</head>`));
  return folder;
}

export function announce(url: string, { demoPassword }: SettingsInput, note: string): void {
  const { member, newMember, helper, noPlan } = DEMO_PEOPLE;
  console.log(`
  The app      ${url}/app/
  The website  ${url}/

  ${member.email}   a member with some history
  ${newMember.email}      a member with no records
  ${helper.email}   in the first member's circle
  ${noPlan.email}   an account without a plan
  Password: ${demoPassword ?? ''}

  ${note}

Ready: ${url}`);
}
