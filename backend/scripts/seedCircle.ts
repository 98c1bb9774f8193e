import type { Context } from '../context';

/** Puts the demo helper in the demo member's circle. Must be safe to repeat. */
export const seedCircle: (
  people: { memberId: string; helperId: string },
  context: Context,
  now: number,
) => Promise<void> = () => Promise.resolve();
