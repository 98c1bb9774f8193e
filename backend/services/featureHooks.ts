import type { AccountHooks } from './accountHooks';
import { circleHooks } from './circleHooks';
import { wearableHooks } from './wearableHooks';

/** One feature at a time, since a transaction takes one operation at a time. */
export async function forEachFeature(
  call: (hooks: AccountHooks) => Promise<void> | undefined,
): Promise<void> {
  for (const hooks of [circleHooks, wearableHooks]) await call(hooks);
}
