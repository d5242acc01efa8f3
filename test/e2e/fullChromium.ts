import { findChromium } from '@drawerful/dev/src/chromium';
import { test as base } from './fixtures';
import { CHROMIUM_ARGUMENTS } from './workerFixtures';

/**
 * The `test` of fixtures.ts in full Chromium, for what the headless shell lacks: the PDF viewer and
 * permission prompts. It has a camera, and denies every prompt.
 */
export const test = base.extend({
  // Overriding `launchOptions` would restart the workers, which takes longer than a launch per test.
  context: async ({ playwright }, use) => {
    const browser = await playwright.chromium.launch({
      executablePath: findChromium(),
      args: [...CHROMIUM_ARGUMENTS, '--deny-permission-prompts'],
    });
    await use(await browser.newContext());
    await browser.close();
  },
});
