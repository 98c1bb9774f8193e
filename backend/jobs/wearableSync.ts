import { syncNextLink } from '../services/wearableSync';
import type { RecurringJob } from './job';

const LINKS_AT_ONCE = 8;

const syncDueLinks: RecurringJob['run'] = (call) => {
  async function work(): Promise<void> {
    while (!call.stopping.aborted && (await syncNextLink(call.context))) await call.keepLock();
  }
  return Promise.all(Array.from({ length: LINKS_AT_ONCE }, work));
};

export const wearableJobs: RecurringJob[] = [
  { name: 'sync wearables', every: '1 minute', run: syncDueLinks },
];
