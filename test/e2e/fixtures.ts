import { expect, type Page } from '@playwright/test';
import type { AccountClient } from '../helpers/apiClient';
import { createOwner } from '../helpers/cabinet';
import { test as base } from './workerFixtures';

export { expect };

interface TestFixtures {
  /** The API client of a new business's owner. */
  owner: Awaited<ReturnType<typeof createOwner>>;
  /** Signs a person in, in a browser context of their own, and opens `path`. */
  openSession(account: AccountClient, path?: string): Promise<Page>;
}

/** Gives the browser the API client's session, so signing out in one signs out both. */
export function setSessionCookie(page: Page, { baseUrl, token }: AccountClient) {
  return page
    .context()
    .addCookies([
      { name: 'drawerful_session', value: token, url: baseUrl, httpOnly: true, sameSite: 'Strict' },
    ]);
}

/** Sets the session cookie of `account`, and waits for the screen at `path`. */
export async function signIn(page: Page, account: AccountClient, path = '/app/') {
  await setSessionCookie(page, account);
  await page.goto(path);
  await page.getByRole('heading').or(page.getByRole('searchbox')).first().waitFor();
}

export const test = base.extend<TestFixtures>({
  owner: async ({ server }, use) => use(await createOwner(server)),
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
  openSession: ({ acquireContext }, use) =>
    use(async (account, path) => {
      const page = await (await acquireContext()).newPage();
      await signIn(page, account, path);
      return page;
    }),
});
