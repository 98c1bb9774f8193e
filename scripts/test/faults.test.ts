import { expect, it } from 'vitest';
import { runDrill } from '../faults/drill';

it('loses and doubles nothing through a bad network, restarts and killed servers', async () => {
  const { counts, faults } = await runDrill({ seed: 7, changes: 1200, kills: 1 });
  expect(faults).toEqual([]);
  expect(counts.changes).toBeGreaterThanOrEqual(1200);
  expect(counts).toMatchObject({ apiKills: 1, primaryKills: 1 });
  expect(counts.phoneRestarts).toBeGreaterThan(0);
});
