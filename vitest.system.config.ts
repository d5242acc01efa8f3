import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The system tests measure memory and recovery time, so they do not share the machine.
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'system',
          include: ['test/system/*.system.ts'],
          globalSetup: 'test/system/buildServer.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'two-servers',
          include: [
            'test/contract/*.test.ts',
            'server/src/accounts/{codeSignIn,rateLimits,sessions}.test.ts',
            'server/src/cabinet/concurrency.test.ts',
            'server/src/documents/{listDocuments,updateDocument}.test.ts',
            'server/src/invites/acceptInvite.test.ts',
            'server/src/trash/trash.test.ts',
          ],
          globalSetup: 'test/helpers/runDirectory.ts',
          // `startTestServer` then alternates the requests between two servers.
          env: { TEST_TWO_SERVERS: '1' },
          isolate: false,
        },
      },
    ],
  },
});
