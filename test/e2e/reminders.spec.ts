import { createOwner, uploadDocument } from '../helpers/cabinet';
import { runReminderCheck } from '../helpers/reminders';
import { expect, signIn, test } from './fixtures';

const START_TIME = '2031-03-05T07:00:00-08:00';

test('acceptance 9: a bill due in three days opens a due item and sends one reminder', async ({
  page,
  server,
}) => {
  await runReminderCheck(server, START_TIME);
  await page.clock.setSystemTime(START_TIME);
  const owner = await createOwner(server, { timeZone: 'America/Los_Angeles' });
  const { id } = await uploadDocument(owner, { name: 'Fuel bill', folderId: owner.folderIds.AP });
  await signIn(page, owner, `/app/documents/${id}`);
  await page.getByRole('button', { name: /^Due date/ }).click();
  await page.getByRole('textbox', { name: 'Due date' }).fill('March 8, 2031');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  for (const localTime of ['07:59', '08:00', '08:01', '09:00']) {
    await runReminderCheck(server, `2031-03-05T${localTime}:00-08:00`);
  }

  const subjects = server.mailbox.listMessages(owner.email).map((message) => message.subject);
  expect(subjects).toEqual(['You have 1 paper to review.']);
  const { body } = await owner.get('/review-items');
  expect(body.items).toMatchObject([{ reason: 'due', status: 'open' }]);
  await page.goto(server.mailbox.getLatestLink(owner.email).href);
  await expect(page.getByRole('group', { name: 'Fuel bill' })).toContainText('Due');
});
