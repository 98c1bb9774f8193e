import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { ROOT } from '../../lib/places';
import { until } from '../../lib/until';

/** Set by the npm and the Vitest that run this test, or by the developer. A user's shell has none of them. */
const NOT_INHERITED =
  /^(npm_(?!config_(registry|cache|userconfig|.*proxy|cafile)$)|INIT_CWD|NODE_ENV|VITEST|MONGODB_URI|DEMO_PASSWORD)/;

export async function newFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'home-safety-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Starts a program in a process group of its own, and stops that group when the test ends. */
export function launch([program, ...args], { cwd = ROOT, env = {} } = {}) {
  const inherited = Object.entries(process.env).filter(([name]) => !NOT_INHERITED.test(name));
  const child = spawn(program, args, {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
    detached: true,
  });
  let output = '';
  let open = true;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => {
    open = false;
    return { code, output };
  });
  const signalGroup = (signal) => {
    if (open) process.kill(-child.pid, signal);
    return ended;
  };
  onTestFinished(() => signalGroup('SIGTERM'));
  const printed = (pattern) =>
    until(
      `${program} to print ${pattern}`,
      () => {
        const found = pattern.exec(output);
        if (!found && !open) throw new Error(`${program} ended without printing ${pattern}:\n${output}`);
        return found?.[1];
      },
      { timeoutMs: 500_000 },
    );
  return { child, ended, signalGroup, printed, ready: () => printed(/^Ready: (\S+)\n/m) };
}

/** Runs a program to its end, and gives what it printed. */
export async function succeed(command, options) {
  const { code, output } = await launch(command, options).ended;
  if (code !== 0) throw new Error(`${command.join(' ')} failed:\n${output}`);
  return output;
}
