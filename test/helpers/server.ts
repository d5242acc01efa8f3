import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startSmtpServer } from '@drawerful/dev/src/smtpServer';
import { createDependencies, type Dependencies } from '@drawerful/server/src/dependencies';
import type { Task } from '@drawerful/server/src/jobs/task';
import { createDecoder } from '@drawerful/server/src/pages/decoder';
import { renderPreviewsTask } from '@drawerful/server/src/pages/tasks';
import { createPageReader } from '@drawerful/server/src/reading/pageReader';
import { readingTasks } from '@drawerful/server/src/reading/tasks';
import { startServer } from '@drawerful/server/src/server';
import { parseSettings } from '@drawerful/server/src/settings';
import { tasks as allTasks } from '@drawerful/server/src/tasks';
import { TestClock } from './clock';
import { createTestDatabase } from './database';
import { Mailbox } from './mailbox';
import { startServerPair } from './serverPair';

// Cron follows the system clock, so a task could delete rows while a test has advanced `TestClock`.
const DEFAULT_TASKS = allTasks.filter((task) => !task.cron);

// Starting a worker process takes longer than most test files, so the servers of one test process
// share them. They exit with that process.
const SHARED_WORKER_OPTIONS = { idleTimeoutMs: 10 * 60_000 };
const sharedDecoder = {
  ...createDecoder(SHARED_WORKER_OPTIONS),
  close: () => Promise.resolve(),
};
const sharedPageReader = {
  ...createPageReader(['eng'], SHARED_WORKER_OPTIONS),
  close: () => Promise.resolve(),
};

export interface TestServerOptions extends Partial<Dependencies> {
  webRoot?: string;
  /** Runs the reading jobs. By default they stay queued, and every document stays "pending". */
  readsPages?: boolean;
  /** Runs the preview jobs. By default a preview is rendered by the first request for it. */
  prerendersPreviews?: boolean;
  /** Defaults to every task but the cron tasks, which tests run directly. */
  tasks?: Task[];
  env?: Record<string, string>;
}

export interface TestServer {
  url: string;
  dependencies: Dependencies;
  clock: TestClock;
  mailbox: Mailbox;
  close(): Promise<void>;
}

/** Starts the real server with its own database, data directory and SMTP server. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const {
    webRoot,
    env,
    readsPages,
    prerendersPreviews,
    tasks: selectedTasks = DEFAULT_TASKS,
    decoder = sharedDecoder,
    pageReader = sharedPageReader,
    ...overrides
  } = options;
  const clock = new TestClock();
  const mailbox = new Mailbox();
  const database = await createTestDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const temporaryDirectory = path.join(process.env.TEST_RUN_DIRECTORY ?? tmpdir(), database.name);
  await mkdir(temporaryDirectory);
  const smtpServer = await startSmtpServer({
    onMessage: (message) => mailbox.messages.push(message),
  });

  async function releaseResources() {
    await smtpServer.close();
    await database.drop();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  try {
    const settings = parseSettings({
      DATABASE_URL: database.url,
      ENCRYPTION_KEY: randomBytes(32).toString('base64'),
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Drawerful <papers@example.com>',
      PORT: '0',
      DATA_DIR: path.join(temporaryDirectory, 'data'),
      BACKUP_DIR: path.join(temporaryDirectory, 'backups'),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      ...env,
    });
    const createTestDependencies = () => ({ ...createDependencies(settings), clock, ...overrides });
    const dependencies = { ...createTestDependencies(), decoder, pageReader };
    const tasks = selectedTasks
      .filter((task) => readsPages || !readingTasks.includes(task))
      .filter((task) => prerendersPreviews || task !== renderPreviewsTask);
    const server = process.env.TEST_TWO_SERVERS
      ? await startServerPair(dependencies, createTestDependencies(), { webRoot, tasks })
      : await startServer(dependencies, { webRoot, tasks });
    // The port is known only once the server listens.
    settings.publicUrl = env?.PUBLIC_URL ?? server.url;
    const close = () => server.close().finally(releaseResources);
    return { url: server.url, dependencies, clock, mailbox, close };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
