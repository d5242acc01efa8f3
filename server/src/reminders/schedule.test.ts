import {
  createOwnerWithItem,
  addOpenItem,
  runReminderCheck,
  waitForDeliveryJobs,
} from '@drawerful/test/helpers/reminders';
import { createOwner, requireSuccess } from '@drawerful/test/helpers/cabinet';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createDependencies } from '../dependencies';
import { startServer } from '../server';
import { reminders } from './tables';
import { checkReminders, deleteOldRemindersTask, deliverReminderTask } from './tasks';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => runChecks('2030-03-05T05:00Z'));

async function runChecks(...times) {
  for (const time of times) await runReminderCheck(server, time);
}

function countMails({ email }) {
  return server.mailbox.listMessages(email).length;
}

/** Starts another server on the same database and returns its connection pool. */
async function startSecondServer() {
  const dependencies = { ...createDependencies(server.dependencies.settings), clock: server.clock };
  const secondServer = await startServer(dependencies, { tasks: [deliverReminderTask] });
  onTestFinished(() => secondServer.close());
  return dependencies.database;
}

test('no reminder is sent before the hour', async () => {
  const owner = await createOwnerWithItem(server);
  await runChecks('2030-03-05T07:59Z');
  expect(countMails(owner)).toBe(0);
});

test('the checks of one day send one reminder', async () => {
  const owner = await createOwnerWithItem(server);
  await runChecks('2030-03-05T08:00Z', '2030-03-05T08:01Z', '2030-03-05T23:59Z');
  expect(countMails(owner)).toBe(1);
});

test('a first item that arrives after the hour sends nothing that day', async () => {
  const owner = await createOwner(server, { timeZone: 'UTC' });
  await runChecks('2030-03-05T15:00Z');
  await addOpenItem(owner);
  await runChecks('2030-03-05T15:01Z');
  expect(countMails(owner)).toBe(0);
});

test('an hour without a running server is made up later that day', async () => {
  const owner = await createOwnerWithItem(server);
  await runChecks('2030-03-05T19:30Z');
  expect(countMails(owner)).toBe(1);
});

test('a day without a running server is not made up the next day', async () => {
  const owner = await createOwnerWithItem(server);
  await runChecks('2030-03-06T03:00Z');
  expect(countMails(owner)).toBe(0);
});

test('a server that starts after the reminder does not repeat it', async () => {
  const owner = await createOwnerWithItem(server);
  await runChecks('2030-03-05T08:00Z');
  await checkReminders(await startSecondServer(), new Date('2030-03-05T08:05Z'));
  await waitForDeliveryJobs(server);
  expect(countMails(owner)).toBe(1);
});

test('two servers that check at once send one reminder', async () => {
  const owner = await createOwnerWithItem(server);
  const databases = [server.dependencies.database, await startSecondServer()];
  server.clock.setTime('2030-03-05T08:00:01Z');
  for (let index = 0; index < 5; index++) {
    await Promise.all(databases.map((database) => checkReminders(database, server.clock.now())));
  }
  await waitForDeliveryJobs(server);
  expect(countMails(owner)).toBe(1);
});

test('a change to a later hour does not repeat the reminder', async () => {
  const owner = await createOwnerWithItem(server);
  await runChecks('2030-03-05T08:00Z');
  await requireSuccess(owner.patch('/me', { reminderHour: 10 }));
  await runChecks('2030-03-05T10:00Z');
  expect(countMails(owner)).toBe(1);
});

test.each([
  ['Europe/London', 'America/Los_Angeles', '2030-03-05T08:00Z', '2030-03-05T16:00Z'],
  ['Pacific/Honolulu', 'Pacific/Kiritimati', '2030-03-05T18:00Z', '2030-03-05T18:05Z'],
  ['Pacific/Kiritimati', 'Pacific/Honolulu', '2030-03-05T18:00Z', '2030-03-05T18:05Z'],
])(
  'a change from %s to %s does not repeat the reminder',
  async (oldTimeZone, newTimeZone, oldReminderTime, newReminderTime) => {
    const owner = await createOwnerWithItem(server, { timeZone: oldTimeZone });
    await runChecks(oldReminderTime);
    await requireSuccess(owner.patch('/me', { timeZone: newTimeZone }));
    await runChecks(newReminderTime);
    expect(countMails(owner)).toBe(1);
  },
);

test('records are deleted two days after their day', async () => {
  const { memberId } = await createOwnerWithItem(server);
  await runChecks('2030-03-05T08:00Z', '2030-03-06T08:00Z', '2030-03-08T01:00Z');
  await deleteOldRemindersTask.run(server.dependencies);
  const rows = await server.dependencies.database.select().from(reminders);
  expect(rows.filter((row) => row.memberId === memberId)).toMatchObject([
    { localDate: '2030-03-06' },
  ]);
});
