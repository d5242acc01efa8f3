import type { Page } from '@playwright/test';
import {
  addMember,
  type MemberClient,
  requireSuccess,
  setLock,
  uploadDocument,
} from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';

const POLL_INTERVAL_MS = 10_000;

/** Uploads "Invoice" to AP as `owner`, opens it as `member` and returns its id. */
async function openInvoice(page: Page, owner: MemberClient, member: MemberClient) {
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP, name: 'Invoice' });
  await page.clock.install();
  await signIn(page, member, `/app/folders/${owner.folderIds.AP}`);
  await page.getByRole('button', { name: /^Invoice/ }).click();
  await expect(page.getByRole('heading', { name: 'Invoice' })).toBeVisible();
  return id;
}

test(
  "a colleague's upload appears in the open folder",
  { tag: '@desktop' },
  async ({ page, server, owner }) => {
    await openInvoice(page, owner, await addMember(server, owner));
    await uploadDocument(owner, { folderId: owner.folderIds.AP, name: 'Receipt' });
    await page.clock.fastForward(POLL_INTERVAL_MS);

    await expect(page.getByRole('button', { name: /^Receipt/ })).toBeVisible();
  },
);

test('a rename reaches the Viewer without another "view" event', async ({
  page,
  server,
  owner,
}) => {
  const id = await openInvoice(page, owner, await addMember(server, owner));
  await requireSuccess(owner.patch(`/documents/${id}`, { name: 'Statement' }));
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(page.getByRole('heading', { name: 'Statement' })).toBeVisible();
  const { items } = await requireSuccess(owner.get('/activity?actions=view'));
  expect(items).toHaveLength(1);
});

test(
  'a new lock removes the open document from the page',
  { tag: '@desktop' },
  async ({ page, server, owner }) => {
    const id = await openInvoice(page, owner, await addMember(server, owner));
    await setLock(server, 'document', id, [owner]);
    await page.clock.fastForward(POLL_INTERVAL_MS);

    await expect(page.getByText('Invoice')).toHaveCount(0);
  },
);

test('wider access arrives without closing an open sheet', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  await openInvoice(page, owner, member);
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Fuel inv');

  await requireSuccess(owner.patch(`/members/${member.memberId}`, { sensitiveAccess: true }));
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(page.getByText('Your access has changed')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Fuel inv');
});

test('a recent document opens from the Cabinet', async ({ page, owner }) => {
  await uploadDocument(owner, { folderId: owner.folderIds.AP, name: 'Invoice' });
  await signIn(page, owner);
  await page.getByRole('button', { name: /^Invoice/ }).click();

  await expect(page.getByRole('heading', { name: 'Invoice' })).toBeVisible();
});
