import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { ROOT } from '../lib/places';

/** The bundled packages are CommonJS, and expect a `require`. */
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/** One file for each command, holding the lockfile's packages. Only the native ones are installed apart. */
export async function bundle(entryPoints: Record<string, string>, folder: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints,
    outdir: path.resolve(ROOT, folder),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
    banner: { js: BANNER },
    // Logs name an error by its class, and Mongoose tells its own classes apart by name.
    keepNames: true,
    logLevel: 'error',
  });
}
