import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/system/*.system.ts'],
    globalSetup: 'test/system/buildServer.ts',
    // These tests measure memory and recovery time, so they do not share the machine.
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 120_000,
  },
});
