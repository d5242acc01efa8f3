import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const MODULE_MOCKING_FILES = ['test/app/phone*.test.ts'];

export default defineConfig({
  test: {
    maxWorkers: availableParallelism(),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{app,bench,contract,dev,server,test}/**/*.test.ts'],
          exclude: [...defaultExclude, ...MODULE_MOCKING_FILES],
          // The files of one worker share the loaded server code, so they cannot use `vi.mock`.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: MODULE_MOCKING_FILES } },
    ],
  },
});
