import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{app,bench,contract,dev,server,test}/**/*.test.ts'],
    maxWorkers: availableParallelism(),
    // No test mocks a module, so the files of one worker share the loaded server code.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
