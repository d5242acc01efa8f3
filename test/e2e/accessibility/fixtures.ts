import type { Page } from '@playwright/test';
import { test as base } from '../fixtures';

/** Selects the server of `business`. It has an AI service, so that the consent sheet exists. */
export const test = base.extend({ server: ({ aiServer }, use) => use(aiServer) });

/** Reuses an API client's session, which is faster than signing in through the form. */
export function setSessionCookie(
  page: Page,
  { url }: { url: string },
  { token }: { token: string },
) {
  return page.context().addCookies([{ name: 'drawerful_session', value: token, url }]);
}
