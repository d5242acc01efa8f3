import { startSmtpServer } from '@drawerful/dev/src/smtpServer';
import { requireSuccess } from '@drawerful/test/helpers/cabinet';
import { Mailbox } from '@drawerful/test/helpers/mailbox';
import {
  addOpenItem,
  createOwnerWithItem,
  runReminderCheck,
} from '@drawerful/test/helpers/reminders';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

const REMINDER_TIME = '2030-03-05T08:00Z';
const RETRY_TIME = '2030-03-05T08:01Z';

const mailbox = new Mailbox();
const onMessage = (message) => mailbox.messages.push(message);
let smtpServer;
let server;
let owner;

beforeAll(async () => {
  smtpServer = await startSmtpServer({ onMessage });
  server = await startTestServer({ env: { SMTP_URL: smtpServer.url, LOG_LEVEL: 'silent' } });
});
afterAll(async () => {
  await server.close();
  await smtpServer.close();
});
beforeEach(async () => {
  await runReminderCheck(server, '2030-03-05T05:00Z');
  owner = await createOwnerWithItem(server);
});

function listSubjects() {
  return mailbox.listMessages(owner.email).map((message) => message.subject);
}

async function runCheckDuringSmtpOutage() {
  await smtpServer.close();
  await runReminderCheck(server, REMINDER_TIME);
  smtpServer = await startSmtpServer({ port: Number(new URL(smtpServer.url).port), onMessage });
}

test('the count is the number of items that the basket lists', async () => {
  await addOpenItem(owner);
  const snoozedItem = await addOpenItem(owner);
  await requireSuccess(owner.patch(`/review-items/${snoozedItem.id}`, { remindOn: '2030-03-06' }));
  await runReminderCheck(server, REMINDER_TIME);
  expect((await owner.get('/review-items')).body.items).toHaveLength(2);
  expect(listSubjects()).toEqual(['You have 2 papers to review.']);
});

test('an item on a deleted document sends nothing', async () => {
  await requireSuccess(owner.delete(`/documents/${owner.item.documentId}`));
  await runReminderCheck(server, REMINDER_TIME);
  expect(listSubjects()).toEqual([]);
});

test('the mail links to the Review Basket', async () => {
  await runReminderCheck(server, REMINDER_TIME);
  expect(mailbox.getLatestLink(owner.email).href).toBe(`${server.url}/app/review`);
});

test('the mail names no document', async () => {
  await runReminderCheck(server, REMINDER_TIME);
  const { subject, text, html } = mailbox.getLatestMessage(owner.email);
  expect(subject + text + html).not.toContain(owner.item.document.name);
});

test('no mail is sent when reminderMail is off', async () => {
  await requireSuccess(owner.patch('/me', { reminderMail: false }));
  await runReminderCheck(server, REMINDER_TIME);
  expect(listSubjects()).toEqual([]);
});

test('a reminder is delivered once after the SMTP server returns', async () => {
  await runCheckDuringSmtpOutage();
  await runReminderCheck(server, '2030-03-05T13:00Z');
  await runReminderCheck(server, '2030-03-05T14:00Z');
  expect(listSubjects()).toEqual(['You have 1 paper to review.']);
});

test('a retry has the Message-ID of the failed attempt', async () => {
  const sendMail = vi.spyOn(server.dependencies.mailer, 'sendMail');
  onTestFinished(() => sendMail.mockRestore());
  await runCheckDuringSmtpOutage();
  const [failedMessage] = sendMail.mock.calls.find(([{ to }]) => to === owner.email);
  await runReminderCheck(server, RETRY_TIME);
  expect(mailbox.getLatestMessage(owner.email).messageId).toBe(failedMessage.messageId);
});

test('a retry sends nothing if the basket has been emptied', async () => {
  await runCheckDuringSmtpOutage();
  await requireSuccess(owner.patch(`/review-items/${owner.item.id}`, { status: 'done' }));
  await runReminderCheck(server, RETRY_TIME);
  expect(listSubjects()).toEqual([]);
});

test('a reminder is not retried after its local day', async () => {
  await runCheckDuringSmtpOutage();
  await runReminderCheck(server, '2030-03-06T00:01Z');
  expect(listSubjects()).toEqual([]);
});
