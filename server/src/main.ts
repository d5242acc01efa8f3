import { createDependencies } from './dependencies';
import { WEB_BUILD_DIRECTORY } from './paths';
import { startServer } from './server';
import { parseSettings, SettingError } from './settings';

/** The listeners stay registered, because npm forwards a second SIGINT after Ctrl+C. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function runServer(): Promise<void> {
  const dependencies = createDependencies(parseSettings(process.env));
  const server = await startServer(dependencies, { webRoot: WEB_BUILD_DIRECTORY });
  dependencies.logger.info({ url: server.url }, 'Drawerful is listening');

  const signal = await waitForShutdownSignal();
  dependencies.logger.info({ signal }, 'Shutting down');
  await server.close();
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
