import type { Page } from '@playwright/test';
import { createOwner, uploadDocument } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';
import { waitForCachedText } from './serviceWorker';

/** Signs in without a page load, which would discard the in-memory state under test. */
async function submitCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test("the browser's Back button returns to the previous screen", async ({ page, owner }) => {
  await signIn(page, owner);
  await page.getByRole('button', { name: /^Main/ }).click();
  await page.getByRole('button', { name: /^Bank/ }).click();
  await expect(page).toHaveURL(`/app/folders/${owner.folderIds.Bank}`);

  await page.goBack();

  await expect(page).toHaveURL(`/app/drawers/${owner.drawerId}`);
  await expect(page).toHaveTitle('Main · Drawerful');
  await expect(page.getByRole('button', { name: /^Bank/ })).toBeFocused();
});

test('each sidebar link adds a history entry', { tag: '@desktop' }, async ({ page, owner }) => {
  await signIn(page, owner);
  for (const name of ['Bank', 'Taxes', 'Filing Basket']) {
    await page.getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }

  for (const name of ['Taxes', 'Bank', 'Test Co']) {
    await page.goBack();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
});

test(
  'a reload keeps the document open beside its list',
  { tag: '@desktop' },
  async ({ page, owner }) => {
    await uploadDocument(owner, { folderId: owner.folderIds.Bank, name: 'March statement' });
    await signIn(page, owner, `/app/folders/${owner.folderIds.Bank}`);
    await page.getByRole('button', { name: /^March statement/ }).click();
    await expect(page).toHaveURL(/documentId=/);

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Bank' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'March statement' })).toBeVisible();
  },
);

test('a screen opened by URL goes back to the Cabinet', async ({ page, owner }) => {
  await signIn(page, owner, `/app/folders/${owner.folderIds.Bank}`);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Test Co' })).toBeVisible();
  await expect(page).toHaveURL('/app/cabinet');
});

test('a 401 leads to Sign in, and signing in returns to the same screen', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, `/app/drawers/${owner.drawerId}`);
  const folderCard = page.getByRole('button', { name: /^Bank/ });
  // Only the folder's list is refused, so that no background request gets the 401 first.
  await page.route(
    '**/folders/*/documents*',
    (route) =>
      route.fulfill({ status: 401, json: { code: 'unauthenticated', message: 'Please sign in.' } }),
    { times: 1 },
  );

  await folderCard.click();
  await submitCredentials(page, owner);

  await expect(page.getByRole('heading', { name: 'Bank' })).toBeVisible();
});

test('an unreachable server does not sign the member out', async ({ page, owner }) => {
  await signIn(page, owner);
  await waitForCachedText(page, 'Fleet');
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );

  await page.reload();

  await expect(page.getByText("Couldn't refresh.")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Test Co' })).toBeVisible();
});

test("the next account sees none of the previous account's cached lists", async ({
  page,
  owner,
  server,
}) => {
  const nextOwner = await createOwner(server, { businessName: 'Other Co' });
  await owner.post('/drawers', { name: 'Acquisition' });
  await signIn(page, owner);
  await expect(page.getByText('Acquisition')).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.route(`${server.url}/cabinet`, (route) => route.abort());

  await submitCredentials(page, nextOwner);

  await expect(page.getByRole('heading', { name: 'Other Co' })).toBeVisible();
  await expect(page.getByText('Acquisition')).toBeHidden();
});
