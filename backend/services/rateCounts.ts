import { createHmac, type KeyObject } from 'node:crypto';
import type { Store } from 'express-rate-limit';
import { RateWindow } from '../models/RateWindow';

/** Counts in fixed windows in MongoDB, so that every process shares them. Callers are stored as digests. */
export function mongoRateStore(name: string, windowMs: number, key: KeyObject, clock: () => number): Store {
  const windowEnd = (): number => (Math.floor(clock() / windowMs) + 1) * windowMs;
  const idOf = (caller: string, end: number): string =>
    createHmac('sha256', key).update(`${name}\n${end}\n${caller}`).digest('base64url');
  return {
    prefix: name,
    async increment(caller) {
      const resetTime = new Date(windowEnd());
      const { hits } = await RateWindow.findByIdAndUpdate(
        idOf(caller, resetTime.getTime()),
        { $inc: { hits: 1 }, $setOnInsert: { endsAt: resetTime } },
        { upsert: true, returnDocument: 'after' },
      ).lean();
      return { totalHits: hits, resetTime };
    },
    async decrement(caller) {
      await RateWindow.updateOne({ _id: idOf(caller, windowEnd()) }, { $inc: { hits: -1 } });
    },
    async resetKey(caller) {
      await RateWindow.deleteOne({ _id: idOf(caller, windowEnd()) });
    },
  };
}
