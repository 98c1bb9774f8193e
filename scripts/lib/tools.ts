import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT } from './places';
import { Problem } from './problem';

export interface Invocation {
  /** A program from the installed packages, then its arguments. */
  command: [string, ...string[]];
  /** Relative to the checkout. */
  folder?: string;
  env?: NodeJS.ProcessEnv;
}

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs to the end and keeps the output, so that tools running side by side do not interleave. */
export async function runTool({
  command,
  folder = '',
  env,
}: Invocation): Promise<{ ok: boolean; output: string }> {
  const [program, ...args] = command;
  const child = spawn(path.join(ROOT, 'node_modules', '.bin', program), args, {
    cwd: path.join(ROOT, folder),
    env: { ...process.env, ...OFFLINE, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const end = (): void => void child.kill();
  process.once('exit', end);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  await once(child, 'close').finally(() => process.off('exit', end));
  return { ok: child.exitCode === 0, output };
}

export async function mustRun(invocation: Invocation): Promise<void> {
  const { ok, output } = await runTool(invocation);
  if (!ok) throw new Problem(`${output}\n"${invocation.command.join(' ')}" failed: see above.`);
}
