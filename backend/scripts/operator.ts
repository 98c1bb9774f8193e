import { runCommand } from './command';
import { runOperatorCommand, USAGE } from './operatorCommands';

await runCommand(USAGE, (words) =>
  runOperatorCommand(words, { publicUrl: process.env.PUBLIC_URL, now: Date.now() }),
);
