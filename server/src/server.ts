import { createApp, type AppOptions } from './app';
import { migrateDatabase } from './db/migrate';
import { closeDependencies, type Dependencies } from './dependencies';
import { createHttpServer } from './http/httpServer';
import { startJobRunner, type JobRunner } from './jobs/runner';
import type { Task } from './jobs/task';
import { enqueueReindexing } from './search/reindexing';
import { checkS3Bucket } from './storage/createObjectStore';
import { checkEncryptionKey } from './storage/keyCheck';
import { checkDataDirectory, checkDatabaseConnection } from './system/startupChecks';
import { tasks } from './tasks';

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

/** Migrates, runs the jobs and listens. If a step fails, it closes `dependencies` and throws. */
export async function startServer(
  dependencies: Dependencies,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const { settings } = dependencies;
  const httpServer = createHttpServer(createApp(dependencies, options));
  let jobRunner: JobRunner | undefined;

  async function closeServer(): Promise<void> {
    await Promise.all([httpServer.close(), jobRunner?.stop()]);
    await closeDependencies(dependencies);
  }

  try {
    await prepareStorage(dependencies);
    if (settings.processRole !== 'api') {
      jobRunner = startJobRunner(dependencies, options.tasks ?? tasks);
    }
    return { url: await httpServer.listen(settings), close: closeServer };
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
