import type { Page } from '@playwright/test';
import { startAiRecorder } from '../../helpers/aiRecorder';
import { startTestServer } from '../../helpers/server';
import { test as base } from '../fixtures';
import { createAuditBusiness, type AuditBusiness } from './business';

/** Adds one shared business, on a server with an AI service so that the consent sheet exists. */
export const test = base.extend<object, { business: AuditBusiness }>({
  server: [
    async ({ readsPages }, use) => {
      const ai = await startAiRecorder();
      const webRoot = process.env.WEB_ROOT;
      const server = await startTestServer({ webRoot, readsPages, env: ai.env });
      await use(server);
      await server.close();
      await ai.close();
    },
    { scope: 'worker' },
  ],
  business: [
    async ({ server }, use) => use(await createAuditBusiness(server)),
    { scope: 'worker' },
  ],
});

/** Reuses an API client's session, which is faster than signing in through the form. */
export function setSessionCookie(
  page: Page,
  { url }: { url: string },
  { token }: { token: string },
) {
  return page.context().addCookies([{ name: 'drawerful_session', value: token, url }]);
}
