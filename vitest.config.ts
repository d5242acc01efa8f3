import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

// These mock modules, or register an ast-grep language, which a process can do only once.
const ISOLATED_FILES = ['test/app/phone*.test.ts', 'test/native/*.test.ts'];
const TIMEOUTS = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    // The extra worker uses the time that tests spend waiting for timeouts and the disk.
    maxWorkers: availableParallelism() + 1,
    // A project that extended this configuration would ignore `--maxWorkers`.
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'shared',
          globalSetup: ['test/helpers/templateDatabase.ts', 'test/helpers/runDirectory.ts'],
          include: ['{app,bench,contract,dev,server,test}/**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_FILES],
          // The files of one worker share the loaded server code, so they cannot use `vi.mock`.
          isolate: false,
        },
      },
      { test: { ...TIMEOUTS, name: 'isolated', include: ISOLATED_FILES } },
    ],
  },
});
