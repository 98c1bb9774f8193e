import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface Cleanup {
  /** Steps run last first. */
  add(step: () => unknown): void;
  newFolder(): Promise<string>;
}

/** Runs `work`, then undoes what it started, whether or not it succeeded. */
export async function withCleanup<T>(work: (cleanup: Cleanup) => Promise<T>): Promise<T> {
  const steps: (() => unknown)[] = [];
  try {
    return await work({
      add: (step) => void steps.unshift(step),
      async newFolder() {
        const folder = await mkdtemp(path.join(tmpdir(), 'home-safety-'));
        steps.unshift(() => rm(folder, { recursive: true, force: true }));
        return folder;
      },
    });
  } finally {
    for (const step of steps) await step();
  }
}
