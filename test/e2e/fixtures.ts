import { expect, type BrowserContext, type Page } from '@playwright/test';
import { createOwner } from '../helpers/cabinet';
import { test as base } from './workerFixtures';

export { expect };

interface Credentials {
  email: string;
  password: string;
}

interface TestFixtures {
  /** The API client of a new business's owner. */
  owner: Awaited<ReturnType<typeof createOwner>>;
  /** Signs a person in, in a browser context of their own, and opens `path`. */
  openSession(credentials: Credentials, path?: string): Promise<Page>;
}

/** Signs in through the API, which sets the session cookie, and waits for the screen at `path`. */
export async function signIn(page: Page, { email, password }: Credentials, path = '/app/') {
  await page.request.post('/auth/login', { data: { email, password }, failOnStatusCode: true });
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
  openSession: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (credentials, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, credentials, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
