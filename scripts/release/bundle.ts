import { chmod } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { ROOT } from '../lib/places';
import { SERVER_LAUNCHER } from './serverLauncher';

/** The bundled packages are CommonJS, and expect a `require`. */
const REQUIRE = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/** One file for each command, holding the lockfile's packages. Only the native ones are installed apart. */
export async function bundle(entryPoints: Record<string, string>, folder: string): Promise<void> {
  await Promise.all(Object.entries(entryPoints).map(([name, source]) => bundleCommand(name, source, folder)));
}

async function bundleCommand(name: string, source: string, folder: string): Promise<void> {
  const outfile = path.resolve(ROOT, folder, `${name}.js`);
  const launcher = name === 'server' ? SERVER_LAUNCHER : '#!/usr/bin/env node';
  await build({
    absWorkingDir: ROOT,
    entryPoints: [source],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
    banner: { js: `${launcher}\n${REQUIRE}` },
    // Logs name an error by its class, and Mongoose tells its own classes apart by name.
    keepNames: true,
    logLevel: 'error',
  });
  await chmod(outfile, 0o755);
}
