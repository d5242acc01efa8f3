import type { Page } from '@playwright/test';
import { ApiClient, createEmailAddress, signUp } from '../helpers/apiClient';
import { getButton } from './buttons';
import { choosePhotos } from './filePicker';
import { expect, signIn, test } from './fixtures';

const NEW_PASSWORD = 'a brand new password';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

async function submitSignUpForm(page: Page, email: string, password = NEW_PASSWORD) {
  await page.goto('/app/');
  await getButton(page, 'Sign up').click();
  await getField(page, 'Your name').fill('Dana Whitfield');
  await getField(page, 'E-mail address').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
}

async function requestCode(page: Page, email: string) {
  await page.goto('/app/');
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send link').click();
  await expect(getHeading(page, 'Check your e-mail')).toBeVisible();
}

async function submitCode(page: Page, code: string) {
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Sign in').click();
}

async function submitPasswordChange(page: Page, currentPassword: string) {
  await getButton(page, /^Password/).click();
  await expect(getField(page, 'Current password')).toBeFocused();
  await getField(page, 'Current password').fill(currentPassword);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
}

async function getLogInStatus(serverUrl: string, email: string, password: string) {
  const response = await new ApiClient(serverUrl).post('/auth/login', { email, password });
  return response.status;
}

test.describe('sign-up', () => {
  test.use({ timezoneId: 'America/Denver' });

  test("a new account takes the device's time zone", async ({ page }) => {
    await submitSignUpForm(page, createEmailAddress());
    await expect(getHeading(page, 'Create your business')).toBeVisible();

    const response = await page.request.get('/me');
    expect(await response.json()).toMatchObject({ timeZone: 'America/Denver' });
  });

  test('a short password is rejected with the minimum length', async ({ page }) => {
    await submitSignUpForm(page, createEmailAddress(), 'short');

    await expect(page.getByRole('alert')).toHaveText('Use at least 10 characters.');
  });

  test('an address that has an account is rejected', async ({ page, owner }) => {
    await submitSignUpForm(page, owner.email);

    await expect(page.getByRole('alert')).toContainText('already has an account');
  });
});

test.describe('sign-in', () => {
  test('a link to a screen opens it after sign-in', async ({ page, owner }) => {
    await page.goto('/app/search?q=insurance');
    await getField(page, 'E-mail address').fill(owner.email);
    await getField(page, 'Password').fill(owner.password);
    await page.keyboard.press('Enter');

    await expect(page.getByRole('searchbox')).toHaveValue('insurance');
  });

  test('a mailed code lets a member replace a forgotten password', async ({
    page,
    server,
    owner,
  }) => {
    await requestCode(page, owner.email);
    await submitCode(page, server.mailbox.getLatestCode(owner.email));
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await getButton(page, 'Save password').click();
    await expect(getField(page, 'New password')).toBeHidden();

    expect(await getLogInStatus(server.url, owner.email, NEW_PASSWORD)).toBe(200);
  });

  test('a wrong code shows an error', async ({ page, owner }) => {
    await requestCode(page, owner.email);
    await submitCode(page, '123');

    await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  });

  test('a mailed link still signs in after it was opened once', async ({ page, server }) => {
    const email = createEmailAddress();
    await requestCode(page, email);
    const link = server.mailbox.getLatestLink(email).href;
    await page.goto(link);
    await expect(getHeading(page, 'Finish signing in')).toBeVisible();

    await page.goto(link);
    await getButton(page, 'Sign in').click();
    await getButton(page, 'Not now').click();

    await expect(getHeading(page, 'Create your business')).toBeVisible();
  });
});

test.describe('Account', () => {
  test.beforeEach(({ page, owner }) => signIn(page, owner, '/app/account'));

  test('a new name is saved', async ({ page, owner }) => {
    await getButton(page, /^Name/).click();
    await getField(page, 'Your name').fill('Zoë Okafor');
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^Name/)).toContainText('Zoë Okafor');

    expect((await owner.get('/me')).body.displayName).toBe('Zoë Okafor');
  });

  test('closing a sheet with unsaved text asks for confirmation', async ({ page }) => {
    await getButton(page, /^Name/).click();
    await getField(page, 'Your name').fill('Zoë');
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();

    await expect(getField(page, 'Your name')).toHaveValue('Zoë');
  });

  test('a wrong current password is rejected', async ({ page }) => {
    await submitPasswordChange(page, 'not the password');

    await expect(getField(page, 'Current password')).toHaveAttribute('aria-invalid', 'true');
  });

  test('a changed password signs in', async ({ page, server, owner }) => {
    await submitPasswordChange(page, owner.password);
    await expect(getField(page, 'New password')).toBeHidden();

    expect(await getLogInStatus(server.url, owner.email, NEW_PASSWORD)).toBe(200);
  });

  test('a toast stays visible after its sheet closes', async ({ page, owner }) => {
    await submitPasswordChange(page, owner.password);
    await expect(getField(page, 'New password')).toBeHidden();

    await expect(page.getByText('Password saved')).toBeVisible();
  });

  test('signing out warns about an unsent paper', async ({ page }) => {
    await page.goto('/app/scan');
    await choosePhotos(page);
    await expect(getButton(page, 'Finish')).toBeVisible();

    await page.goto('/app/account');
    await getButton(page, 'Sign out').click();

    await expect(page.getByRole('dialog', { name: '1 paper not sent yet' })).toBeVisible();
  });

  test('signing out ends the session', async ({ page }) => {
    await getButton(page, 'Sign out').click();
    await expect(getHeading(page, 'Sign in')).toBeVisible();

    expect((await page.request.get('/me')).status()).toBe(401);
  });
});

test('an account without a business can sign out', async ({ page, server }) => {
  await signIn(page, await signUp(server));
  await getButton(page, 'Sign out').click();

  await expect(getHeading(page, 'Sign in')).toBeVisible();
});
