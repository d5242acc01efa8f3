import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { closeDependencies, createDependencies } from '@drawerful/server/src/dependencies';
import type { Settings } from '@drawerful/server/src/settings';
import { onTestFinished } from 'vitest';
import { createTestDatabase } from './database';
import type { TestServer } from './server';

/** Returns dependencies with `server`'s key and backups, and an empty database and data directory. */
export async function createRestoreTarget(server: TestServer, overrides: Partial<Settings> = {}) {
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'drawerful-restore-'));
  const dependencies = createDependencies({
    ...server.dependencies.settings,
    databaseUrl: database.url,
    dataDirectory,
    ...overrides,
  });
  onTestFinished(async () => {
    await closeDependencies(dependencies);
    await database.drop();
    await rm(dataDirectory, { recursive: true, force: true });
  });
  return dependencies;
}

/** Inverts the last byte, so a second call reverses the first. */
export async function invertLastByte(filePath: string) {
  const bytes = await readFile(filePath);
  bytes[bytes.length - 1] ^= 0xff;
  await writeFile(filePath, bytes);
}
