import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@home-safety/domain';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { withDatabase } from '../../../scripts/mongo';
import { database } from '../../models/database';
import { setPlanEnd } from '../../services/plans';
import type { Settings } from '../../settings';
import { type RunningServer, startServer } from '../../start';
import { type Client, clientFor } from './client';

export const PASSWORD = 'correct horse battery';

/** An account, and a client that is signed in to it. */
export type Person = Client & { id: string; email: string; displayName: string; token: string };

export type TestServer = ReturnType<typeof useServer>;

/** A real server on a fresh database for this test file. The clock is put right after each test. */
export function useServer(overrides: Partial<Settings> | (() => Partial<Settings>) = {}) {
  const mongoUri = withDatabase(inject('mongoUri'), `test-${randomUUID()}`);
  const logs: string[] = [];
  let running: RunningServer;
  let ahead = 0;
  const now = () => Date.now() + ahead;

  async function start(changes: Partial<Settings> = {}) {
    running = await startServer({
      mongoUri,
      secret: 'a secret that only tests use',
      bcryptCost: 4,
      rateLimitScale: 10_000,
      runJobs: false,
      clock: now,
      logStream: { write: (line) => logs.push(line) },
      ...(typeof overrides === 'function' ? overrides() : overrides),
      ...changes,
    });
  }
  beforeAll(() => start());
  afterEach(() => void (ahead = 0));
  afterAll(async () => {
    await database().dropDatabase();
    await running.close();
  });

  const client = (token?: string) => clientFor(running.url, token);

  async function enter(path: string, form: object): Promise<Person> {
    const { status, body } = await client().post(path, form);
    if (status !== 200) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
    return { ...client(body.token), ...body.user, token: body.token };
  }

  /** An account with no plan. */
  const person = (displayName = 'Sam') =>
    enter('/auth/sign-up', { displayName, email: `${randomUUID()}@example.com`, password: PASSWORD });

  return {
    get url() {
      return running.url;
    },
    get context() {
      return running.context;
    },
    mongoUri,
    logs,
    now,
    advance: (ms: number) => void (ahead += ms),
    client,
    person,
    /** An account with a year's plan. */
    async member(displayName = 'Ruth') {
      const member = await person(displayName);
      await setPlanEnd(member.id, now() + 365 * DAY_MS, now());
      return member;
    },
    /** Another session of the same account, as on a second device. */
    signIn: ({ email }: { email: string }, password = PASSWORD) => enter('/auth/login', { email, password }),
    endPlan: ({ id }: { id: string }) => setPlanEnd(id, null, now()),
    /** On the same database and a new port. Clients made earlier must be made again from their tokens. */
    async restart(changes?: Partial<Settings>) {
      await running.close();
      await start(changes);
    },
  };
}
