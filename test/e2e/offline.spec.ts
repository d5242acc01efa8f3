import type { Page } from '@playwright/test';
import { addMember, setLock, uploadDocument } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';
import { readStoredRecords, waitForCachedText, waitForServiceWorker } from './serviceWorker';
import { waitForThumbnails } from './thumbnails';

const DOCUMENT_NAME = 'Fuel invoice';
/** Appears in the persisted cache once it has been rewritten after a failed refetch. */
const FAILED_REFETCH_MARKER = 'errorUpdateCount\\":1';

function getDocumentName(page: Page) {
  return page.getByText(DOCUMENT_NAME).filter({ visible: true });
}

async function restartOffline(page: Page) {
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await page.reload();
}

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a cached list survives two offline restarts', async ({ page, owner }) => {
    await uploadDocument(owner, { name: DOCUMENT_NAME, folderId: owner.folderIds.AP });
    await signIn(page, owner, `/app/folders/${owner.folderIds.AP}`);
    await expect(getDocumentName(page)).toBeVisible();
    await waitForCachedText(page, DOCUMENT_NAME);
    await restartOffline(page);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await waitForCachedText(page, FAILED_REFETCH_MARKER);

    await restartOffline(page);

    await expect(getDocumentName(page)).toBeVisible();
  });

  test('recent searches survive an offline restart', async ({ page, owner }) => {
    await owner.post('/search/recent', { query: 'diesel' });
    await signIn(page, owner, '/app/search');
    await expect(page.getByText('diesel')).toBeVisible();
    await waitForCachedText(page, 'diesel');

    await restartOffline(page);

    await expect(page.getByText('diesel')).toBeVisible();
  });

  test('the bare host name opens the client offline', async ({ page, context }) => {
    await page.goto('/app/');
    await waitForServiceWorker(page);
    await context.setOffline(true);

    await page.goto('/');

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });

  test('an offline sign-out reaches the server on reconnection', async ({
    page,
    context,
    owner,
  }) => {
    await signIn(page, owner, '/app/account');
    await waitForServiceWorker(page);
    const [{ value: token }] = await context.cookies();
    const headers = { Authorization: `Bearer ${token}` };
    await context.setOffline(true);
    await signOut(page);

    await context.setOffline(false);

    await expect.poll(async () => (await page.request.get('/me', { headers })).status()).toBe(401);
  });

  test('Cache Storage holds no API response or page image', async ({ page, owner }) => {
    const { id } = await uploadDocument(owner);
    await signIn(page, owner);
    await waitForServiceWorker(page);
    await page.goto(`/app/documents/${id}`);
    await expect(page.getByRole('img', { name: 'Page 1 of' })).toHaveJSProperty('complete', true);

    const cachedPaths = await page.evaluate(async () => {
      const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });

    expect(cachedPaths).toContain('/app/index.html');
    expect(cachedPaths.filter((path) => !path.startsWith('/app/'))).toEqual([]);
  });
});

test('a restored list is refreshed from the server', async ({ page, owner }) => {
  await uploadDocument(owner, { name: DOCUMENT_NAME });
  await signIn(page, owner, '/app/basket');
  await expect(getDocumentName(page)).toBeVisible();
  await waitForCachedText(page, DOCUMENT_NAME);
  await uploadDocument(owner, { name: 'Toll receipt' });

  await page.reload();

  await expect(page.getByText('Toll receipt')).toBeVisible();
});

test('a 403 deletes the document from the persisted lists', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  const folderId = owner.folderIds.AP;
  const { id } = await uploadDocument(owner, { name: DOCUMENT_NAME, folderId });
  await signIn(page, member, `/app/folders/${folderId}`);
  await waitForThumbnails(page, 1);
  await waitForCachedText(page, DOCUMENT_NAME);
  await page.route('**/folders/*/documents?*', (route) => route.abort());
  await setLock(server, 'document', id, [owner]);

  await getDocumentName(page).click();

  await expect.poll(() => readStoredRecords(page)).not.toContain(DOCUMENT_NAME);
});

test('sign-out deletes the persisted lists', async ({ page, owner }) => {
  await signIn(page, owner, '/app/account');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await waitForCachedText(page, 'Fleet');

  await signOut(page);

  await expect.poll(() => readStoredRecords(page)).not.toContain('Fleet');
});

test("another account's mailed link signs in after a confirmation", async ({
  page,
  server,
  owner,
}) => {
  const member = await addMember(server, owner);
  await member.post('/auth/email-link', { email: member.email });
  await signIn(page, owner);
  await page.goto(server.mailbox.getLatestLink(member.email).href);

  await page.getByRole('button', { name: 'Switch' }).click();
  await expect(page.getByRole('heading', { name: 'Finish signing in' })).toBeVisible();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: 'Not now' }).click();

  expect(await (await page.request.get('/me')).json()).toMatchObject({ email: member.email });
});

test("a member's own mailed link opens the cabinet", async ({ page, server, owner }) => {
  await owner.post('/auth/email-link', { email: owner.email });
  await signIn(page, owner);

  await page.goto(server.mailbox.getLatestLink(owner.email).href);

  await expect(page.getByText("You're already signed in")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Drawers' })).toBeVisible();
});

test.describe("in a phone's browser", () => {
  test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 15) Mobile' });

  test('an invite link offers the phone app', async ({ page }) => {
    await page.goto('/app/join?code=ABCD2345');

    await expect(page.getByRole('button', { name: 'Have the app? Open it there' })).toBeVisible();
  });
});
