import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { createOwner } from '../helpers/cabinet';
import { startTestServer } from '../helpers/server';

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

interface WorkerFixtures {
  /** Set it with `test.use` at the top of a file to run the reading jobs. */
  readsPages: boolean;
  server: Awaited<ReturnType<typeof startTestServer>>;
}

/** Opens `path`, signs in through the form and waits for the form to close. */
export async function signIn(page: Page, credentials: Credentials, path = '/app/') {
  await page.goto(path);
  await page.getByLabel('E-mail address').fill(credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  const submitButton = page.getByRole('button', { name: 'Sign in', exact: true });
  await submitButton.click();
  await expect(submitButton).toBeHidden();
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  readsPages: [false, { scope: 'worker', option: true }],
  server: [
    async ({ readsPages }, use) => {
      const server = await startTestServer({ webRoot: process.env.WEB_ROOT, readsPages });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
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
