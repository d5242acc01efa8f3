import { createDependencies, type Dependencies } from './dependencies';
import { WEB_BUILD_DIRECTORY } from './paths';
import { startServer, startWorker, type RunningProcess } from './server';
import { parseSettings, SettingError } from './settings';
import { startIdleCollection } from './system/idleCollection';

/** The listeners stay registered, because npm forwards a second SIGINT after Ctrl+C. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** Replaces Node's listener, which prints plain text to standard error. */
function logProcessWarnings({ logger }: Dependencies): void {
  process.removeAllListeners('warning');
  process.on('warning', (warning) => logger.warn({ err: warning }, 'Process warning'));
}

async function startProcess(dependencies: Dependencies): Promise<RunningProcess> {
  const { settings, logger } = dependencies;
  if (settings.processRole === 'worker') {
    const worker = await startWorker(dependencies);
    logger.info('Drawerful is running jobs');
    return worker;
  }
  const server = await startServer(dependencies, { webRoot: WEB_BUILD_DIRECTORY });
  logger.info({ url: server.url }, 'Drawerful is listening');
  return server;
}

async function runServer(): Promise<void> {
  const dependencies = createDependencies(parseSettings(process.env));
  logProcessWarnings(dependencies);
  const runningProcess = await startProcess(dependencies);
  const idleCollection = startIdleCollection();

  const signal = await waitForShutdownSignal();
  dependencies.logger.info({ signal }, 'Shutting down');
  idleCollection.stop();
  await runningProcess.close();
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof SettingError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
