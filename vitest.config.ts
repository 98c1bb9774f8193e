import { defineConfig } from 'vitest/config';

// Generous: these limits only catch a hang, and must hold on a busy machine.
const timeouts = (ms: number) => ({ testTimeout: ms, hookTimeout: ms });

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/test/**/*.test.ts'], ...timeouts(60_000) } },
      {
        test: {
          name: 'backend',
          include: ['backend/test/**/*.test.ts'],
          globalSetup: 'scripts/mongo/vitestSetup.ts',
          ...timeouts(120_000),
        },
      },
      { test: { name: 'scripts', include: ['scripts/test/**/*.test.ts'], ...timeouts(600_000) } },
    ],
  },
});
