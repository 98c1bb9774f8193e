import { syncNextLink } from '../services/wearableSync';
import type { RecurringJob } from './job';

const LINKS_AT_ONCE = 8;

export const wearableJobs: RecurringJob[] = [
  {
    name: 'sync wearables',
    every: '1 minute',
    run({ context, keepLock, stopping }) {
      async function work(): Promise<void> {
        while (!stopping.aborted && (await syncNextLink(context))) await keepLock();
      }
      return Promise.all(Array.from({ length: LINKS_AT_ONCE }, work));
    },
  },
];
