import type {} from 'vitest';
import type { TestProject } from 'vitest/node';
import { startThrowAwayMongo } from './throwAway';

declare module 'vitest' {
  export interface ProvidedContext {
    mongoUri: string;
  }
}

/** One replica set for the whole run. Each test file picks a database of its own with `withDatabase`. */
export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  const mongo = await startThrowAwayMongo();
  project.provide('mongoUri', mongo.uri);
  return () => mongo.stop();
}
