import { expect, type Page } from '@playwright/test';
import { auditView, waitForStableView } from './audit';
import type { ControlNames } from './screens';

/** Returns the first control named `name` in the open modal, or else on the screen. */
async function findControl(page: Page, name: string | RegExp) {
  const dialog = page.getByRole('dialog');
  const scope = (await dialog.isVisible()) ? dialog : page;
  const options = { name, exact: true };
  return scope
    .getByRole('button', options)
    .or(scope.getByRole('radio', options))
    .or(scope.getByRole('checkbox', options))
    .or(scope.getByRole('switch', options))
    .first();
}

/** Activates each control with Space, after asserting that it is in the tab order. */
export async function activateControls(page: Page, names: ControlNames) {
  for (const name of names) {
    const control = await findControl(page, name);
    await expect(control).toHaveJSProperty('tabIndex', 0);
    await control.press('Space');
    await waitForStableView(page);
  }
}

/** Opens a modal by keyboard, audits it, and asserts that Escape returns the focus to its opener. */
export async function expectAccessibleModal(page: Page, controlNames: ControlNames) {
  const description = controlNames.join(' > ');
  const opener = await findControl(page, controlNames[0]);
  await activateControls(page, controlNames);
  await expect(page.locator('[role="dialog"]:focus-within'), description).toBeVisible();

  expect.soft(await auditView(page), description).toEqual([]);

  await page.keyboard.press('Escape');
  await expect(page.locator('[aria-modal]'), description).toHaveCount(0);
  await expect.soft(opener, description).toBeFocused();
}

/** Activates the controls by keyboard and audits the result. */
export async function expectAccessibleState(page: Page, controlNames: ControlNames) {
  await activateControls(page, controlNames);
  expect.soft(await auditView(page), controlNames.join(' > ')).toEqual([]);
}
