import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: './test/tsconfig.json',
  globalSetup: [
    './test/helpers/templateDatabase.ts',
    './test/e2e/buildWebClient.ts',
    './test/e2e/cameraVideo.ts',
  ],
  fullyParallel: true,
  // More workers than cores take more CPU time in total, because each test polls for longer.
  workers: availableParallelism(),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    // Precaching slows every test, so a test that needs the service worker allows it.
    serviceWorkers: 'block',
    // Saves waiting for each sheet's and toast's animation. `journey.spec.ts` keeps the animations.
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
});
