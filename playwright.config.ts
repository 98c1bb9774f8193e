import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { browserOptions } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous: these limits only catch a hang, and must hold on a busy machine.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: browserOptions() },
  webServer: {
    command: 'node scripts/run.js journeys',
    wait: { stdout: /Database: (?<JOURNEY_DATABASE>\S+)\s+Ready: (?<JOURNEY_SERVER>\S+)\s/ },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
});
