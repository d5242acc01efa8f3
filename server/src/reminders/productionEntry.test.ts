import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { startSmtpServer } from '@drawerful/dev/src/smtpServer';
import { createOwnerWithItem } from '@drawerful/test/helpers/reminders';
import { startTestServer } from '@drawerful/test/helpers/server';
import { expect, onTestFinished, test } from 'vitest';
import { enqueueJob } from '../jobs/task';
import { createDueReminders } from './createReminders';
import { checkRemindersTask } from './tasks';

const ENTRY_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));
const DELIVERY_TIMEOUT_MS = 60_000;

/** Returns a time zone in which the hour at `now` is 12. Etc/GMT names invert the offset's sign. */
function getNoonTimeZone(now) {
  const hoursBehindUtc = now.getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function startProductionEntry(settings, smtpUrl) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: settings.databaseUrl,
      ENCRYPTION_KEY: settings.encryptionKey.toString('base64'),
      DATA_DIR: settings.dataDirectory,
      BACKUP_DIR: settings.backupDirectory,
      PUBLIC_URL: settings.publicUrl,
      MAIL_FROM: settings.mailFrom,
      SMTP_URL: smtpUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
    },
    stdio: 'inherit',
  });
  onTestFinished(async () => {
    const wasRunning = child.kill();
    if (wasRunning) await once(child, 'exit');
  });
}

test(
  'the production entry delivers a reminder by SMTP',
  { timeout: 2 * DELIVERY_TIMEOUT_MS },
  async () => {
    // This server only sets up the data. It runs no jobs.
    const server = await startTestServer({ tasks: [] });
    onTestFinished(() => server.close());
    const subjects = [];
    const smtpServer = await startSmtpServer({
      onMessage: ({ subject }) => subjects.push(subject),
    });
    onTestFinished(() => smtpServer.close());
    const { database, settings } = server.dependencies;
    const now = new Date();
    // Writes the checkpoint, so the next check covers this hour even if the hour ends first.
    await createDueReminders(database, now);
    await createOwnerWithItem(server, { timeZone: getNoonTimeZone(now), reminderHour: 12 });

    startProductionEntry(settings, smtpServer.url);
    // The cron would enqueue this job at the next full minute.
    await enqueueJob(database, checkRemindersTask);

    await expect
      .poll(() => subjects, { timeout: DELIVERY_TIMEOUT_MS })
      .toEqual(['You have 1 paper to review.']);
  },
);
