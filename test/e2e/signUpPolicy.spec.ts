import { ApiClient, createEmailAddress, signUp } from '../helpers/apiClient';
import { createOwner, type MemberClient } from '../helpers/cabinet';
import { createInvite } from '../helpers/invites';
import { expect, signIn, test } from './fixtures';
import { provideServer } from './workerFixtures';

const INVITE_REQUIRED_MESSAGE = 'You need an invite to sign up here.';

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern.
  server: ({}, use) => provideServer({ env: { SIGN_UP: 'invited' } }, use),
});

let firstOwner: MemberClient;

test.beforeEach(async ({ server }) => {
  firstOwner = await createOwner(server);
});

test('an uninvited sign-up shows the reason', async ({ page }) => {
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Sign up', exact: true }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana Whitfield');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(createEmailAddress());
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText(INVITE_REQUIRED_MESSAGE)).toBeVisible();
});

test('an uninvited sign-in link shows the reason', async ({ page, server }) => {
  const email = createEmailAddress();
  await new ApiClient(server.url).post('/auth/email-link', { email });
  await page.goto(server.mailbox.getLatestLink(email).href);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText(INVITE_REQUIRED_MESSAGE)).toBeVisible();
});

test('an invitee who creates a business is told to join instead', async ({ page, server }) => {
  const { email } = await createInvite(firstOwner, createEmailAddress());
  await signIn(page, await signUp(server, { email }));
  await page.getByRole('textbox', { name: 'Business name' }).fill('Second Co');
  await page.getByRole('button', { name: 'Create business' }).click();

  await expect(page.getByText('Join with the code in your invite.')).toBeVisible();
});
