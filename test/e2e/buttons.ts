import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}
