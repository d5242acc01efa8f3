import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

type ContextOptions = BrowserContextOptions & { baseURL: string };

interface PooledContext {
  context: BrowserContext;
  /** Stays open between tests, so that the renderer process does too. */
  keepAlivePage: Page;
}

/** Playwright has no call that uninstalls a context's fake clock. */
function hasFakeClock(page: Page) {
  return page.evaluate(() => !String(setTimeout).includes('setTimeout() { [native code] }'));
}

/** Closes the test's pages, and clears their cookies, storage, service worker and offline mode. */
async function resetContext({ context, keepAlivePage }: PooledContext, origin: string) {
  const testPages = context.pages().filter((page) => page !== keepAlivePage);
  await Promise.all(testPages.map((page) => page.close()));
  await context.setOffline(false);
  const session = await context.newCDPSession(keepAlivePage);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.detach();
}

/**
 * Reuses one browser context for all tests with equal options. With `--process-per-site`, their
 * pages share a renderer process, which then compiles the app once instead of once per test.
 */
export class ContextPool {
  private readonly idleContexts = new Map<string, PooledContext>();

  constructor(private readonly browser: Browser) {}

  /** Calls `use` with a context that has no stored data, and resets the context afterwards. */
  async provideContext(options: ContextOptions, use: (context: BrowserContext) => Promise<void>) {
    const key = JSON.stringify(options);
    const pooled = this.idleContexts.get(key) ?? (await this.createContext(options));
    this.idleContexts.delete(key);

    await use(pooled.context);

    if (await hasFakeClock(pooled.keepAlivePage)) {
      await pooled.context.close();
    } else {
      await resetContext(pooled, options.baseURL);
      this.idleContexts.set(key, pooled);
    }
  }

  private async createContext(options: ContextOptions): Promise<PooledContext> {
    const context = await this.browser.newContext(options);
    const keepAlivePage = await context.newPage();
    await keepAlivePage.goto('/health');
    return { context, keepAlivePage };
  }
}
