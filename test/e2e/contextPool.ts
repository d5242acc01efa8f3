import { isDeepStrictEqual } from 'node:util';
import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

type ContextOptions = BrowserContextOptions & { baseURL: string };

interface PooledContext {
  context: BrowserContext;
  options: ContextOptions;
  /** Stays open between tests, so that the renderer process does too. */
  keepAlivePage: Page;
}

/** Playwright has no call that uninstalls a context's fake clock. */
function hasFakeClock(page: Page) {
  return page.evaluate(() => !String(setTimeout).includes('setTimeout() { [native code] }'));
}

/** Closes the test's pages, and clears their cookies, storage, service worker and offline mode. */
async function resetContext({ context, options, keepAlivePage }: PooledContext) {
  const testPages = context.pages().filter((page) => page !== keepAlivePage);
  await Promise.all(testPages.map((page) => page.close()));
  await context.setOffline(false);
  const session = await context.newCDPSession(keepAlivePage);
  await session.send('Storage.clearDataForOrigin', {
    origin: options.baseURL,
    storageTypes: 'all',
  });
  await session.detach();
}

/**
 * Reuses browser contexts between tests with equal options. With `--process-per-site`, a context's
 * pages share a renderer process, which then compiles the app once instead of once per test.
 */
export class ContextPool {
  private readonly idleContexts = new Set<PooledContext>();
  private readonly acquiredContexts = new Set<PooledContext>();

  constructor(private readonly browser: Browser) {}

  /** Returns a context that has no stored data and that nothing else uses. */
  async acquireContext(options: ContextOptions): Promise<BrowserContext> {
    const pooled =
      [...this.idleContexts].find((idle) => isDeepStrictEqual(idle.options, options)) ??
      (await this.createContext(options));
    this.idleContexts.delete(pooled);
    this.acquiredContexts.add(pooled);
    return pooled.context;
  }

  /** Resets every acquired context for the next test. */
  async releaseContexts() {
    for (const pooled of this.acquiredContexts) {
      this.acquiredContexts.delete(pooled);
      if (await hasFakeClock(pooled.keepAlivePage)) {
        await pooled.context.close();
      } else {
        await resetContext(pooled);
        this.idleContexts.add(pooled);
      }
    }
  }

  private async createContext(options: ContextOptions): Promise<PooledContext> {
    const context = await this.browser.newContext(options);
    const keepAlivePage = await context.newPage();
    await keepAlivePage.goto('/health');
    return { context, options, keepAlivePage };
  }
}
