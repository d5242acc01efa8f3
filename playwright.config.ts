import { findHeadlessChromium } from './dev/src/chromium';
import { defineConfig } from '@playwright/test';

// A test runs at phone width unless it is tagged @desktop (desktop width) or @both.
export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: './test/tsconfig.json',
  globalSetup: './test/e2e/buildWebClient.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    // Precaching slows every test, so a test that needs the service worker allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findHeadlessChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'phone', grepInvert: /@desktop/, use: { viewport: { width: 390, height: 844 } } },
    { name: 'desktop', grep: /@desktop|@both/, use: { viewport: { width: 1440, height: 900 } } },
  ],
});
