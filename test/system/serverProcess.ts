import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { startSmtpServer } from '@drawerful/dev/src/smtpServer';
import { inject } from 'vitest';
import { createTestDatabase } from '../helpers/database';
import { Mailbox } from '../helpers/mailbox';

const READY_PATTERN = /"msg":"Drawerful is (listening|running jobs)"/;

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Creates an empty database, directories and an SMTP server. `env` holds their settings. */
export async function createDeployment() {
  const mailbox = new Mailbox();
  const database = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'drawerful-system-'));
  const smtpServer = await startSmtpServer({
    onMessage: (message) => mailbox.messages.push(message),
  });
  const env = {
    DATABASE_URL: database.url,
    ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Drawerful <papers@example.com>',
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR: path.join(directory, 'data'),
    BACKUP_DIR: path.join(directory, 'backups'),
  };

  async function close() {
    await smtpServer.close();
    await database.drop();
    await rm(directory, { recursive: true, force: true });
  }
  return { env, mailbox, close };
}

/**
 * Starts the built server and resolves once it is ready. `launcher` is a command prefix that must
 * `exec` its arguments. A process with PROCESS_ROLE=worker has no `url`.
 */
export async function startServerProcess(env: Record<string, string>, launcher: string[] = []) {
  const entryPath = path.join(inject('serverBuildDirectory'), 'main.js');
  const [command, ...args] = [...launcher, process.execPath, entryPath];
  const child = spawn(command, args, {
    env: { ...process.env, ...env, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (READY_PATTERN.test(line)) resolve(JSON.parse(line).url);
    });
    child.once('error', reject);
    child.once('exit', (code) => reject(new Error(`The server exited with code=${code}`)));
  });

  /** Sends `signal` and returns the exit code, which is null if the signal ended the process. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }
  return { url, pid: child.pid as number, logLines, stop };
}
