import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';
import { findClippedElements } from './clipping';

/** Defined in the page by `injectAxe`. */
declare const axe: typeof axeCore;

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// The themes share their markup, so the second theme needs only the rules that read colors.
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];
const WIDE_LAYOUT_MIN_WIDTH = 900;
const MODAL_SELECTOR = '[role="dialog"]';
// The smallest phone, and a 1280 by 800 window at 200% zoom.
const PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 640, height: 400 },
];
// 1440 by 900 and 1920 by 1080 windows at 200% zoom.
const DESKTOP_VIEWPORTS = [
  { width: 720, height: 450 },
  { width: 960, height: 540 },
];

/** Waits until no spinner is shown, `onLayout` has run and every finite animation has ended. */
export async function waitForStableView(page: Page) {
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
  await page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 4; frameCount += 1) {
      await new Promise(requestAnimationFrame);
    }
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  });
}

/** Evaluating axe's source takes longer than an audit, so each page load does it once. */
async function injectAxe(page: Page) {
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.evaluate(axeCore.source);
}

async function listAxeViolations(page: Page, colorScheme: 'light' | 'dark', selector: string) {
  await page.emulateMedia({ colorScheme });
  await waitForStableView(page);
  await injectAxe(page);
  const runOnly = colorScheme === 'light' ? WCAG_22_AA_TAGS : COLOR_RULES;
  const violations = await page.evaluate(
    async ({ selector, runOnly }) => {
      const results = await axe.run(selector, { runOnly, resultTypes: ['violations'] });
      return results.violations;
    },
    { selector, runOnly },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id} (${colorScheme}): ${node.html} ${node.failureSummary}`),
  );
}

function getReflowViewports(initialWidth: number, selector: string) {
  if (initialWidth < WIDE_LAYOUT_MIN_WIDTH) return PHONE_VIEWPORTS;
  // These viewports cross layout breakpoints, which replaces the button that opened a modal.
  return selector === MODAL_SELECTOR ? [] : DESKTOP_VIEWPORTS;
}

async function listClippedElements(page: Page, selector: string) {
  const initialViewport = page.viewportSize();
  if (!initialViewport) throw new Error('page has no fixed viewport');
  const viewports = getReflowViewports(initialViewport.width, selector);
  const messages: string[] = [];
  for (const viewport of [...viewports, initialViewport]) {
    await page.setViewportSize(viewport);
    await waitForStableView(page);
    const labels = await page.locator(selector).evaluate(findClippedElements);
    messages.push(...labels.map((label) => `clipped at ${viewport.width} px: "${label}"`));
  }
  return messages;
}

/** Returns the WCAG violations and clipped elements of the open modal, or else of the screen. */
export async function auditView(page: Page) {
  await waitForStableView(page);
  const selector = (await page.getByRole('dialog').isVisible()) ? MODAL_SELECTOR : 'html';
  return [
    ...(await listAxeViolations(page, 'dark', selector)),
    ...(await listAxeViolations(page, 'light', selector)),
    ...(await listClippedElements(page, selector)),
  ];
}
