import { parseArgs } from 'node:util';
import { backUp } from './backupDatabase';
import { runCommand } from './command';

const USAGE = `Use: backup <new file> [--revocations-only]
Copies the database as it is at one moment, while the server runs.
  --revocations-only  Only the list of deletions and removals, which is small enough to copy every few minutes`;

await runCommand(USAGE, async (args) => {
  const options = { 'revocations-only': { type: 'boolean', default: false } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [file, extra] = positionals;
  if (!file || extra) throw new Error(USAGE);
  const count = await backUp(file, { revocationsOnly: values['revocations-only'], now: Date.now() });
  return `Wrote ${count} documents to ${file}.`;
});
