// npm runs `prepare` when it packs this project or installs it from a git URL. Those need the production
// build. It also runs it after an install in the checkout itself, which does not.
import { execFileSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: installingIn } = process.env;
if (command === 'pack' || installingIn !== process.cwd()) {
  // `npm pack` prints the archive's name on standard output, so progress goes to the other stream.
  execFileSync(process.execPath, ['scripts/run.js', 'build'], { stdio: ['ignore', 2, 2] });
}
