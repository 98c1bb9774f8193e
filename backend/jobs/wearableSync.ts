import type { RecurringJob } from './job';

export const wearableJobs: RecurringJob[] = [];
