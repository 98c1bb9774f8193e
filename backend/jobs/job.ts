import type { Context } from '../context';

/** Recurring work. One process runs it at a time, and another takes over if that one dies. */
export interface RecurringJob {
  name: string;
  /** Such as `15 minutes`. */
  every: string;
  /** A long run calls `keepLock` at least every five minutes, and stops early once `stopping` is aborted. */
  run: (call: {
    context: Context;
    now: number;
    keepLock: () => Promise<void>;
    stopping: AbortSignal;
  }) => Promise<unknown>;
}
