import { findHeadlessChromium } from '@drawerful/dev/src/chromium';
import { type BrowserContext, test as base } from '@playwright/test';
import { startAiRecorder, type AiRecorder } from '../helpers/aiRecorder';
import { startTestServer, type TestServer, type TestServerOptions } from '../helpers/server';
import { createAuditBusiness, type AuditBusiness } from './accessibility/business';
import { ContextPool } from './contextPool';
import { DESKTOP_TAG, DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './viewports';

const V8_FLAGS = [
  // In a test's short-lived page, optimizing repays its cost only in the scanner's pixel loops.
  '--no-maglev',
  '--invocation-count-for-turbofan=30000',
  // A streamed script is parsed again even if the renderer has already compiled it.
  '--no-script-streaming',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  // See `ContextPool`.
  '--process-per-site',
  `--js-flags=${V8_FLAGS.join(' ')}`,
  '--use-fake-device-for-media-stream',
];

interface TestFixtures {
  /** `defaultServer`, unless the file selects another one with `test.use`. */
  server: TestServer;
  /** Whether the test has the tag `@desktop`, which selects the desktop viewport. */
  isDesktop: boolean;
  /** Returns another empty browser context with the test's options. */
  acquireContext(): Promise<BrowserContext>;
}

// Playwright starts new workers for a file that defines a worker fixture, which takes seconds, so
// they are all defined here. Each one starts on first use.
interface WorkerFixtures {
  /** Has no AI service, and leaves the reading and preview jobs queued. */
  defaultServer: TestServer;
  /** Runs the reading and preview jobs. */
  readingServer: TestServer;
  /** Has `ai` as its AI service. */
  aiServer: TestServer;
  ai: AiRecorder;
  /** The accessibility audit's business, on `aiServer`. */
  business: AuditBusiness;
  contextPool: ContextPool;
}

/** Starts a server for the built browser client, and closes it once `use` has resolved. */
export async function provideServer(
  options: TestServerOptions,
  use: (server: TestServer) => Promise<void>,
) {
  const server = await startTestServer({ webRoot: process.env.WEB_ROOT, ...options });
  await use(server);
  await server.close();
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  launchOptions: [
    ({}, use) =>
      use({
        executablePath: findHeadlessChromium(),
        args: [
          ...CHROMIUM_ARGUMENTS,
          '--in-process-gpu',
          `--use-file-for-fake-video-capture=${process.env.CAMERA_VIDEO_PATH}`,
          // Grants a camera request, which the headless shell otherwise rejects.
          '--use-fake-ui-for-media-stream',
        ],
      }),
    { scope: 'worker' },
  ],
  defaultServer: [({}, use) => provideServer({}, use), { scope: 'worker' }],
  readingServer: [
    ({}, use) => provideServer({ readsPages: true, prerendersPreviews: true }, use),
    { scope: 'worker' },
  ],
  aiServer: [({ ai }, use) => provideServer({ env: ai.env }, use), { scope: 'worker' }],
  ai: [
    async ({}, use) => {
      const ai = await startAiRecorder();
      await use(ai);
      await ai.close();
    },
    { scope: 'worker' },
  ],
  business: [
    async ({ aiServer }, use) => use(await createAuditBusiness(aiServer)),
    { scope: 'worker' },
  ],
  contextPool: [({ browser }, use) => use(new ContextPool(browser)), { scope: 'worker' }],
  server: async ({ defaultServer }, use) => {
    await use(defaultServer);
    defaultServer.clock.resetTime();
  },
  isDesktop: ({}, use, { tags }) => use(tags.includes(DESKTOP_TAG)),
  viewport: ({ isDesktop }, use) => use(isDesktop ? DESKTOP_VIEWPORT : PHONE_VIEWPORT),
  baseURL: ({ server }, use) => use(server.url),
  // Lists every context option that the configuration, a fixture or a `test.use` call sets.
  acquireContext: async (
    {
      contextPool,
      server,
      viewport,
      hasTouch,
      permissions,
      reducedMotion,
      serviceWorkers,
      timezoneId,
      userAgent,
    },
    use,
  ) => {
    const options = {
      baseURL: server.url,
      viewport,
      hasTouch,
      permissions,
      reducedMotion,
      serviceWorkers,
      timezoneId,
      userAgent,
    };
    await use(() => contextPool.acquireContext(options));
    await contextPool.releaseContexts();
  },
  context: async ({ acquireContext }, use) => use(await acquireContext()),
});
