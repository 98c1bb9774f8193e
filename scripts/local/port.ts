import { freePort } from '../lib/ports';
import { Problem } from '../lib/problem';
import { until } from '../lib/until';

export const DEFAULT_PORT = 4000;

/** Checked before anything slow is done. 0 means any free port. */
export async function chosenPort(command: string): Promise<number> {
  const setting = process.env.PORT ?? '';
  const port = setting === '' ? DEFAULT_PORT : Number(setting);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Problem(`PORT is "${setting}". Set it to a number from 1 to 65535, or leave it unset.`);
  }
  // A run that was just stopped may still be letting go of it.
  await until('the port', () => freePort(port).catch(() => false), { timeoutMs: 2000 }).catch(() => {
    const other = port === DEFAULT_PORT + 1 ? DEFAULT_PORT : DEFAULT_PORT + 1;
    throw new Problem(
      `Port ${port} is in use or reserved. Stop what is using it, or run: PORT=${other} ${command}`,
    );
  });
  return port;
}
