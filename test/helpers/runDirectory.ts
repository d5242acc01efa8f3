import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropTestDatabase } from './database';

/**
 * Global setup: creates `TEST_RUN_DIRECTORY`, where each open test server has a directory named
 * after its database. The teardown drops those databases, because no test closes a shared server.
 */
export default async function createRunDirectory() {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'drawerful-run-'));
  process.env.TEST_RUN_DIRECTORY = runDirectory;
  return async () => {
    await Promise.all((await readdir(runDirectory)).map(dropTestDatabase));
    await rm(runDirectory, { recursive: true, force: true });
  };
}
