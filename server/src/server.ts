import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { createApp, type AppOptions } from './app';
import { migrateDatabase } from './db/migrate';
import { closeDependencies, type Dependencies } from './dependencies';
import { startJobRunner, type JobRunner } from './jobs/runner';
import type { Task } from './jobs/task';
import { enqueueReindexing } from './search/reindexing';
import { SettingError, type Settings } from './settings';
import { checkS3Bucket } from './storage/createObjectStore';
import { checkEncryptionKey } from './storage/keyCheck';
import { checkDataDirectory, checkDatabaseConnection } from './system/startupChecks';
import { tasks } from './tasks';

/** Allows a 50 MB upload at 30 kB/s. Node's default is five minutes. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
/** Above the 60 s of common reverse proxies, so that they never reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface ServerOptions extends AppOptions {
  /** The tasks whose jobs this server runs. Defaults to all. */
  tasks?: Task[];
}

export interface RunningProcess {
  /** Waits for active requests and jobs, then closes the dependencies. */
  close(): Promise<void>;
}

export interface RunningServer extends RunningProcess {
  url: string;
}

/** Checks the file store, the database and the key, and upgrades the schema and the search index. */
async function prepareStorage({ settings, database, logger }: Dependencies): Promise<void> {
  await checkDataDirectory(settings.dataDirectory);
  await checkS3Bucket(settings);
  await checkDatabaseConnection(database);
  await migrateDatabase(database, logger);
  await checkEncryptionKey(database, settings.encryptionKey);
  await enqueueReindexing(database);
}

/** Starts listening and returns the URL. */
async function bindHttpServer(httpServer: Server, { host, port }: Settings): Promise<string> {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const settingName = code === 'EADDRINUSE' || code === 'EACCES' ? 'PORT' : 'HOST';
    throw new SettingError(settingName, `is unusable (${code} on ${host}:${port})`);
  }
  const address = httpServer.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // `close` ends only the keep-alive connections that are idle when it is called.
  const interval = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(interval);
  clearTimeout(timeout);
}

/** Migrates, runs the jobs and listens. If a step fails, it closes `dependencies` and throws. */
export async function startServer(
  dependencies: Dependencies,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const { settings } = dependencies;
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies, options),
  );
  let jobRunner: JobRunner | undefined;

  async function closeServer(): Promise<void> {
    await Promise.all([closeHttpServer(httpServer), jobRunner?.stop()]);
    await closeDependencies(dependencies);
  }

  try {
    await prepareStorage(dependencies);
    if (settings.processRole !== 'api') {
      jobRunner = startJobRunner(dependencies, options.tasks ?? tasks);
    }
    return { url: await bindHttpServer(httpServer, settings), close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}

/** Migrates and runs the jobs, without listening. On failure it closes `dependencies` and throws. */
export async function startWorker(dependencies: Dependencies): Promise<RunningProcess> {
  try {
    await prepareStorage(dependencies);
  } catch (error) {
    await closeDependencies(dependencies);
    throw error;
  }
  const jobRunner = startJobRunner(dependencies, tasks);
  return {
    async close() {
      await jobRunner.stop();
      await closeDependencies(dependencies);
    },
  };
}
