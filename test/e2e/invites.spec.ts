import { invites } from '@drawerful/server/src/invites/tables';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { createEmailAddress, signUp } from '../helpers/apiClient';
import { addMember, createOwner } from '../helpers/cabinet';
import { createInvite } from '../helpers/invites';
import { getButton } from './buttons';
import { choosePhotos } from './filePicker';
import { expect, signIn, test } from './fixtures';

async function fillField(page: Page, label: string, value: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

async function joinAndExpectCabinet(page: Page) {
  await getButton(page, 'Join').click();
  await expect(page.getByRole('heading', { name: 'Test Co' })).toBeVisible();
}

test('an invite is not sent until its access is chosen', async ({ page, owner }) => {
  await signIn(page, owner, '/app/invite');
  await fillField(page, 'Their e-mail address', createEmailAddress());
  await getButton(page, 'Send invite').click();
  await expect(page.getByText('Choose what they can see.')).toBeVisible();
});

test('going back from a half-filled invite asks before discarding it', async ({ page, owner }) => {
  await signIn(page, owner, '/app/invite');
  await fillField(page, 'Their e-mail address', 'dana@example');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Their e-mail address' })).toHaveValue(
    'dana@example',
  );
});

test('a sent invite closes without a discard confirmation', async ({ page, owner }) => {
  await signIn(page, owner, '/app/invite');
  await fillField(page, 'Their e-mail address', createEmailAddress());
  await page.getByRole('radio', { name: 'Whole cabinet' }).click();
  await getButton(page, 'Send invite').click();
  await getButton(page, 'Done').click();
  await expect(page).toHaveURL('/app/team');
});

test('an invite carries the chosen folders', async ({ page, owner }) => {
  await signIn(page, owner, '/app/invite');
  await fillField(page, 'Their e-mail address', createEmailAddress());
  await page.getByRole('radio', { name: 'Chosen folders' }).click();
  await getButton(page, 'Send invite').click();
  await expect(page.getByText('Check at least one folder')).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Bank' }).click();
  await getButton(page, 'Send invite').click();
  await expect(page.getByText('We e-mailed this invite')).toBeVisible();
  expect((await owner.get('/invites')).body.items).toMatchObject([
    { allowedFolderIds: [owner.folderIds.Bank], sensitiveAccess: false },
  ]);
});

test.describe('with clipboard access', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test("an owner copies a pending invite's link", async ({ page, server, owner }) => {
    const { email, code } = await createInvite(owner, createEmailAddress());
    await signIn(page, owner, '/app/team');
    await page.getByRole('button', { name: email }).click();
    await getButton(page, 'Copy link').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(`${server.url}/app/join?code=${code}`);
  });
});

test('the code card says when the invite was not mailed', async ({ page, server, owner }) => {
  const { id, email } = await createInvite(owner, createEmailAddress());
  await server.dependencies.database
    .update(invites)
    .set({ mailed: false })
    .where(eq(invites.id, id));
  await signIn(page, owner, '/app/team');
  await page.getByRole('button', { name: email }).click();
  await expect(page.getByText(`We couldn't e-mail ${email}.`)).toBeVisible();
});

test('an owner revokes a pending invite', async ({ page, owner }) => {
  const { email } = await createInvite(owner, createEmailAddress());
  await signIn(page, owner, '/app/team');
  await page.getByRole('button', { name: email }).click();
  await getButton(page, 'Revoke invite').click();
  await getButton(page, 'Revoke').click();
  await expect(page.getByText(email)).toHaveCount(0);
});

test('the invite link survives sign-up', async ({ page, server, owner }) => {
  const { email } = await createInvite(owner, createEmailAddress());
  await page.goto(server.mailbox.getLatestLink(email).href);
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Your name', 'Dev Patel');
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'Password', 'a long enough password');
  await getButton(page, 'Create account').click();
  await joinAndExpectCabinet(page);
});

test('the invite link survives a mailed sign-in link in a new tab', async ({
  page,
  context,
  server,
  owner,
}) => {
  const { email, code } = await createInvite(owner, createEmailAddress());
  await page.goto(`/app/join?code=${code}`);
  await getButton(page, 'I already have an account').click();
  await expect(getButton(page, 'E-mail me a link')).toBeVisible();
  await owner.post('/auth/email-link', { email });
  const newTab = await context.newPage();
  await newTab.goto(server.mailbox.getLatestLink(email).href);
  await getButton(newTab, 'Sign in').click();
  await getButton(newTab, 'Close').click();
  await joinAndExpectCabinet(newTab);
});

test('an account without a business joins by a typed code', async ({ page, server, owner }) => {
  const invitee = await signUp(server);
  const { code } = await createInvite(owner, invitee.email);
  await signIn(page, invitee);
  await getButton(page, 'I have an invite code').click();
  await fillField(page, 'Invite code', ` ${code.toLowerCase()} `);
  await joinAndExpectCabinet(page);
});

test('an invite replaces an empty business', async ({ page, server, owner }) => {
  const invitee = await createOwner(server, { businessName: 'Mistake Co' });
  const { code } = await createInvite(owner, invitee.email);
  await signIn(page, invitee);
  await page.goto(`/app/join?code=${code}`);
  await joinAndExpectCabinet(page);
});

test('the code survives a switch from the wrong account', async ({ page, server, owner }) => {
  const invitee = await signUp(server);
  const { code } = await createInvite(owner, invitee.email);
  await signIn(page, await signUp(server));
  await page.goto(`/app/join?code=${code}`);
  await getButton(page, 'Join').click();
  await getButton(page, 'Use another account').click();
  await fillField(page, 'E-mail address', invitee.email);
  await fillField(page, 'Password', invitee.password);
  await getButton(page, 'Sign in').click();
  await joinAndExpectCabinet(page);
});

test('a "Send in only" member is offered only the Filing Basket', async ({
  page,
  server,
  owner,
}) => {
  await signIn(page, await addMember(server, owner, { allowedDrawerIds: [] }), '/app/scan');
  await choosePhotos(page);
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Send to Filing Basket')).toBeVisible();
  await expect(getButton(page, 'File now')).toBeHidden();
});

test(
  'a half-filled invite survives sidebar navigation',
  { tag: '@desktop' },
  async ({ page, owner }) => {
    await signIn(page, owner, '/app/invite');
    await fillField(page, 'Their e-mail address', 'dana@example');
    await page.getByRole('navigation').getByText('Trash').click();
    await expect(page).toHaveURL('/app/trash');
    await page.goBack();
    await expect(page.getByRole('textbox', { name: 'Their e-mail address' })).toHaveValue(
      'dana@example',
    );
  },
);
