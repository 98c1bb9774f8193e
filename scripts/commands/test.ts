import { availableParallelism } from 'node:os';
import { buildWeb } from '../build/web';
import { ensureBrowser } from '../lib/browser';
import { Problem } from '../lib/problem';
import { type Invocation, runTool } from '../lib/tools';
import { findMongod } from '../mongo';

const CORES = availableParallelism();
const TYPED = ['domain', 'backend', 'mobile', 'website', 'scripts', 'bench'];

const bundleFor = (platform: string): Invocation => ({
  folder: 'mobile',
  // Hermes's compiler does not run on every machine, and the bundle is what finds web-only imports.
  command: [
    'expo',
    'export',
    '--platform',
    platform,
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    `../.cache/${platform}`,
  ],
});

/** Each keeps about one core busy. The longest come first, so that the cores finish together. */
const STEPS: Record<string, Invocation[]> = {
  commands: [{ command: ['vitest', 'run', '--project=scripts', '--maxWorkers=1'] }],
  backend: [{ command: ['vitest', 'run', '--project=backend', '--maxWorkers=2'] }],
  phone: [{ folder: 'mobile', command: ['jest', '--maxWorkers=1'] }],
  bundles: ['ios', 'android'].map(bundleFor),
  lint: [{ command: ['eslint', '.', '--max-warnings=0'] }],
  types: TYPED.map((folder) => ({ command: ['tsc', '--project', folder] })),
  domain: [{ command: ['vitest', 'run', '--project=domain', '--maxWorkers=1'] }],
  format: [{ command: ['prettier', '--check', '.'] }],
  journeys: [{ command: ['playwright', 'test'] }],
};

interface Outcome {
  name: string;
  ok: boolean;
  line: string;
}

export async function run(wanted: string[]): Promise<void> {
  const all = Object.keys(STEPS);
  if (wanted.some((name) => !all.includes(name))) throw new Problem(`The steps are: ${all.join(', ')}.`);
  const names = wanted.length > 0 ? wanted : all;
  const needs = (...steps: string[]): boolean => steps.some((step) => names.includes(step));

  if (needs('commands', 'backend', 'journeys')) await findMongod();
  if (needs('journeys')) await ensureBrowser();
  const webBuilt = needs('commands', 'journeys') ? buildWeb() : undefined;

  const outcomes: Outcome[] = [];
  const waiting = names.filter((name) => name !== 'journeys');
  const lane = async (): Promise<void> => {
    for (let name = waiting.shift(); name; name = waiting.shift()) {
      // The other lanes go on meanwhile.
      if (name === 'commands') await webBuilt;
      outcomes.push(await runStep(name));
    }
  };
  await Promise.all([webBuilt, ...Array.from({ length: Math.min(CORES, 4) }, lane)]);
  // The journeys fill every core by themselves.
  if (needs('journeys')) outcomes.push(await runStep('journeys'));

  console.log(`\nSummary\n${outcomes.map(({ line }) => line).join('\n')}`);
  const failed = outcomes.filter(({ ok }) => !ok).map(({ name }) => name);
  if (failed.length > 0) throw new Problem(`Failed. To run those again: npm test -- ${failed.join(' ')}`);
  console.log(`\nAll passed in ${Math.round(process.uptime())} s.`);
}

async function runStep(name: string): Promise<Outcome> {
  console.log(`Running ${name}`);
  const started = performance.now();
  const results = [];
  for (const invocation of STEPS[name] ?? []) {
    results.push(await runTool({ ...invocation, env: { NO_COLOR: '1', FORCE_COLOR: '0' } }));
  }
  const ok = results.every((result) => result.ok);
  const output = results.map((result) => result.output).join('');
  const seconds = `${Math.round((performance.now() - started) / 1000)} s`;
  const count = [...output.matchAll(/\d+ passed/g)].at(-1)?.[0] ?? '';
  const line = `  ${ok ? 'ok    ' : 'FAILED'}  ${name.padEnd(9)}${seconds.padStart(6)}  ${count}`;
  console.log(ok ? line : `${output}\n${line}`);
  return { name, ok, line };
}
