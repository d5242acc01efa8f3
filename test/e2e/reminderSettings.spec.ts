import type { MemberClient } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';

async function getSettings(client: MemberClient) {
  return (await client.get('/me')).body;
}

test.beforeEach(({ page, owner }) => signIn(page, owner, '/app/account'));

test('the reminder time is saved', async ({ page, owner }) => {
  await page.getByRole('button', { name: 'Reminder time 08:00' }).click();
  await page.getByRole('radio', { name: '17:00' }).click();
  await expect.poll(() => getSettings(owner)).toMatchObject({ reminderHour: 17 });
});

test('a time zone is found by one of its cities', async ({ page, owner }) => {
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox', { name: 'Search by city' }).fill('houston');
  await page.getByRole('radio', { name: 'Chicago' }).click();
  await expect.poll(() => getSettings(owner)).toMatchObject({ timeZone: 'America/Chicago' });
});

test('the reminder mail can be switched off', async ({ page, owner }) => {
  await page.getByRole('switch', { name: 'Reminder e-mail' }).click();
  await expect.poll(() => getSettings(owner)).toMatchObject({ reminderMail: false });
});
