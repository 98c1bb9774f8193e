import { parseArgs } from 'node:util';
import { runCommand } from './command';
import { restoreFrom } from './restoreDatabase';

const USAGE = `Use: restore <backup> [--replace] [--revocations <newer backup>]
Stop every server process first.
  --replace      Allow it although the database holds accounts
  --revocations  Also keep out the accounts and helpers that a newer backup lists as deleted or removed`;

await runCommand(USAGE, async (args) => {
  const options = { replace: { type: 'boolean' }, revocations: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [file, extra] = positionals;
  if (!file || extra) throw new Error(USAGE);
  const { takenAt, databaseWasLost } = await restoreFrom(file, { ...values, now: Date.now() });
  const done = `Restored the backup of ${new Date(takenAt).toISOString()}. Phones will send what it lacks.`;
  if (!databaseWasLost || values.revocations) return done;
  return `${done}
Deletions and removals made after it are not known here. If you have a newer backup of either kind, run this
again with --replace --revocations <that file> before you start the server.`;
});
