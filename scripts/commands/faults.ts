import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runDrill } from '../faults/drill';
import { Problem } from '../lib/problem';

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  changes: z.coerce.number().int().min(100).max(50_000).default(10_000),
  kills: z.coerce.number().int().min(1).max(10).default(4),
});

export async function run(args: string[]): Promise<void> {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ args, options: { seed: text, changes: text, kills: text } });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Problem(z.prettifyError(options.error));

  console.log(`Fault drill, seed ${options.data.seed}. This takes a few minutes.`);
  const { counts, faults } = await runDrill(options.data);
  console.table(counts);
  if (faults.length) throw new Problem(faults.join('\n'));
  console.log('Nothing was lost or doubled, and all copies are equal.');
}
