import { setTimeout as sleep } from 'node:timers/promises';

/** Asks again until `attempt` gives something truthy. `what` completes "Gave up waiting for ...". */
export async function until<T>(
  what: string,
  attempt: () => T | Promise<T>,
  { timeoutMs = 120_000, everyMs = 50 } = {},
): Promise<Exclude<NonNullable<T>, false>> {
  const deadline = Date.now() + timeoutMs;
  do {
    const result = await attempt();
    if (result) return result as Exclude<NonNullable<T>, false>;
    await sleep(everyMs);
  } while (Date.now() < deadline);
  throw new Error(`Gave up waiting for ${what}.`);
}
