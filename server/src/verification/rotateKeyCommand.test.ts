import { randomBytes } from 'node:crypto';
import { createTestDatabase } from '@drawerful/test/helpers/database';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { closeDependencies, createDependencies } from '../dependencies';
import { startServer } from '../server';
import { requireCurrentKey, WrongKeyError } from '../storage/keyCheck';
import { runRotateKeyCommand } from './rotateKeyCommand';

let server;

beforeAll(async () => {
  server = await startTestServer({ tasks: [], env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());
afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

async function runCommand(settings, newKey = randomBytes(32)) {
  vi.stubEnv('NEW_ENCRYPTION_KEY', newKey.toString('base64'));
  vi.spyOn(console, 'log').mockReturnValue();
  const dependencies = createDependencies(settings);
  try {
    await runRotateKeyCommand(dependencies, []);
  } finally {
    await closeDependencies(dependencies);
  }
}

async function startAndStopServer(settings) {
  const runningServer = await startServer(createDependencies({ ...settings, processRole: 'api' }));
  await runningServer.close();
}

test('the key is not replaced while a server is running', async () => {
  const { database, settings } = server.dependencies;

  await expect(runCommand(settings)).rejects.toThrow('Stop every server');

  await expect(requireCurrentKey(database, settings.encryptionKey)).resolves.toBeUndefined();
});

test('the key is replaced after the server has stopped', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const settings = { ...server.dependencies.settings, databaseUrl: database.url };
  await startAndStopServer(settings);

  // PostgreSQL ends the backends of closed connections asynchronously.
  await vi.waitFor(() => runCommand(settings), 20_000);

  await expect(startAndStopServer(settings)).rejects.toThrow(WrongKeyError);
});

test('a new key of the wrong length is refused', async () => {
  const rotation = runCommand(server.dependencies.settings, randomBytes(16));

  await expect(rotation).rejects.toThrow('32 random bytes');
});
