import { findChromium } from '@drawerful/dev/src/chromium';
import { test as base } from './fixtures';
import { CHROMIUM_ARGUMENTS } from './workerFixtures';

/**
 * The `test` of fixtures.ts in full Chromium, for what the headless shell lacks: the PDF viewer and
 * permission prompts. It has a camera, and denies every prompt.
 */
export const test = base.extend({
  launchOptions: {
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, '--deny-permission-prompts'],
  },
});
