import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 15_000 } } };

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      {
        test: {
          ...timeouts,
          name: 'node',
          include: ['{domain,server}/test/**/*.test.ts', 'app/test/*.node.test.ts'],
          exclude: ['**/*.postgres.test.ts'],
        },
      },
      {
        test: {
          ...timeouts,
          name: 'postgres',
          include: ['server/test/**/*.test.ts'],
          exclude: ['**/*.embedded.test.ts'],
          globalSetup: 'server/test/support/postgresSetup.ts',
        },
      },
      { test: { ...timeouts, name: 'e2e', include: ['e2e/**/*.test.ts'] } },
    ],
  },
});
