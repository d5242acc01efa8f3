import { test } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
export const DESKTOP_TAG = '@desktop';

/** Declares the tests twice, once per viewport. A second Playwright project would need new workers. */
export function describeAtBothWidths(declareTests: () => void) {
  test.describe(`at ${PHONE_VIEWPORT.width} px`, declareTests);
  test.describe(`at ${DESKTOP_VIEWPORT.width} px`, { tag: DESKTOP_TAG }, declareTests);
}
