import { MongoBackend } from '@agendajs/mongo-backend';
import { Agenda } from 'agenda';
import type { Context } from '../context';
import { database } from '../models/database';
import { eraseDueAccounts } from '../services/deletion';
import type { RecurringJob } from './job';
import { wearableJobs } from './wearableSync';

const JOBS: RecurringJob[] = [
  { name: 'erase deleted accounts', every: '1 hour', run: ({ now }) => eraseDueAccounts(now) },
  ...wearableJobs,
];

const FINISH_WITHIN_MS = 5000;

/** Returns the function that stops them. */
export async function startJobs(context: Context): Promise<() => Promise<void>> {
  const { log, settings } = context;
  const backend = new MongoBackend({ mongo: database(), collection: 'jobs' });
  const agenda = new Agenda({ backend, processEvery: '30 seconds' });
  const stop = new AbortController();
  agenda.on('error', (err) => log.error({ err }, 'job queue failed'));
  for (const { name, run } of JOBS)
    agenda.define(name, async (job) => {
      // Not thrown on, since agenda would store the message. The next run tries again.
      await run({ context, now: settings.clock(), keepLock: () => job.touch(), stopping: stop.signal }).catch(
        (err: unknown) => log.error({ err, job: name }, 'job failed'),
      );
    });
  await agenda.ready;
  for (const { name, every } of JOBS) await agenda.every(every, name);
  await agenda.start();
  return async () => {
    stop.abort();
    await agenda.drain({ timeout: FINISH_WITHIN_MS, closeConnection: false });
  };
}
