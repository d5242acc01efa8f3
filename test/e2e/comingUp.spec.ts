import type { Page } from '@playwright/test';
import { addMember, uploadDocument } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';

const NOW = '2031-03-10T18:00:00Z';

test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(async ({ server, page }) => {
  server.clock.setTime(NOW);
  await page.clock.install({ time: NOW });
});

test.beforeEach(async ({ owner }) => {
  const folderId = owner.folderIds.AP;
  await uploadDocument(owner, { folderId, name: 'Water bill', dueDate: '2031-03-11' });
  await uploadDocument(owner, { folderId, name: 'Gas bill', dueDate: '2031-03-01' });
  await uploadDocument(owner, { folderId, name: 'Permit', expiryDate: '2031-04-30' });
});

function getRows(page: Page) {
  return page.getByRole('button', { name: /Water bill|Gas bill|Permit/ });
}

test('Coming up lists future dates under day headings', async ({ page, owner }) => {
  await signIn(page, owner, '/app/review?view=comingUp');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Tomorrow',
    'Wednesday, Apr 30, 2031',
  ]);
  await expect(getRows(page)).toHaveText([/Water bill.*Due/, /Permit.*Expires/]);
});

test('the calendar lists one month at a time', async ({ page, owner }) => {
  await signIn(page, owner, '/app/review?view=comingUp');
  await page.getByRole('radio', { name: 'Calendar' }).click();
  await expect(getRows(page)).toHaveText([/Gas bill.*Overdue/, /Water bill/]);
  await page.getByRole('button', { name: 'Next month' }).click();

  await expect(page.getByLabel('Wednesday, Apr 30, 2031, 1 paper')).toBeVisible();
  await expect(getRows(page)).toHaveText([/Permit/]);
});

test('selecting a day filters the list to that day', async ({ page, owner }) => {
  await signIn(page, owner, '/app/review?view=comingUp');
  await page.getByRole('radio', { name: 'Calendar' }).click();
  await page.getByLabel('Saturday, Mar 1, 2031, 1 paper').click();

  await expect(getRows(page)).toHaveText([/Gas bill/]);
});

test('an owner reassigns an overdue item from the team view', async ({ page, server, owner }) => {
  const member = await addMember(server, owner, { displayName: 'Rosa Diaz' });
  await signIn(page, owner, '/app/review?view=team');
  const row = page.getByRole('group', { name: 'Gas bill' });
  await row.getByRole('button', { name: 'Reassign' }).click();
  await page.getByRole('radio', { name: 'Rosa Diaz' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reassign' }).click();

  await expect(row).toContainText('Rosa Diaz');
  expect((await member.get('/review-items')).body.items).toMatchObject([
    { document: { name: 'Gas bill' } },
  ]);
});
