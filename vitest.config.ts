import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

// These mock modules, or register an ast-grep language, which a process can do only once.
const ISOLATED_FILES = ['test/app/phone*.test.ts', 'test/native/*.test.ts'];

export default defineConfig({
  test: {
    maxWorkers: availableParallelism(),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{app,bench,contract,dev,server,test}/**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_FILES],
          // The files of one worker share the loaded server code, so they cannot use `vi.mock`.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED_FILES } },
    ],
  },
});
