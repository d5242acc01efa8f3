import type { Page } from '@playwright/test';
import { addMember, uploadDocument } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';

function getGuideHeading(page: Page) {
  return page.getByRole('heading', { name: 'Get started' });
}

for (const [stepName, expectedPath] of [
  ['Scan your first paper', /\/scan/],
  ['Invite a colleague', /\/invite/],
] as const) {
  test(`the step "${stepName}" opens its screen`, async ({ page, owner }) => {
    await signIn(page, owner);
    await page.getByRole('button', { name: stepName }).click();

    await expect(page).toHaveURL(expectedPath);
  });
}

test('the guide stays until its last step is finished', async ({ page, owner, server }) => {
  await signIn(page, owner);
  await expect(getGuideHeading(page)).toBeVisible();
  await uploadDocument(owner);
  await addMember(server, owner);
  await page.reload();
  await expect(page.getByText('Finished')).toHaveCount(2);
  await page.getByRole('button', { name: 'Set your reminders' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Get started')).toHaveCount(0);
});

test('a hidden guide stays hidden after a reload', async ({ page, owner }) => {
  await signIn(page, owner);
  await page.getByRole('button', { name: 'Hide guide' }).click();
  await expect(getGuideHeading(page)).toBeHidden();
  await page.reload({ waitUntil: 'networkidle' });

  await expect(page.getByRole('heading', { name: 'Drawers' })).toBeVisible();
  await expect(getGuideHeading(page)).toBeHidden();
});

test("a member's guide has no Invite step", async ({ page, owner, server }) => {
  await signIn(page, await addMember(server, owner));

  await expect(getGuideHeading(page)).toBeVisible();
  await expect(page.getByText('Invite a colleague')).toBeHidden();
});
