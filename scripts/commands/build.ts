import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { APP, buildWeb, outputOf, WEBSITE } from '../build/web';
import { ROOT } from '../lib/places';
import { bundle } from '../release/bundle';

const COMMANDS = {
  server: 'scripts/release/server.ts',
  operator: 'backend/scripts/operator.ts',
  backup: 'backend/scripts/backup.ts',
  restore: 'backend/scripts/restore.ts',
};

/** The production build, in `dist/`. It is all that `npm pack` ships. */
export async function run(): Promise<void> {
  const dist = path.join(ROOT, 'dist');
  await rm(dist, { recursive: true, force: true });
  await Promise.all([bundle(COMMANDS, dist), buildWeb()]);
  await cp(outputOf(WEBSITE), path.join(dist, 'website'), { recursive: true });
  await cp(outputOf(APP), path.join(dist, 'app'), { recursive: true });
}
