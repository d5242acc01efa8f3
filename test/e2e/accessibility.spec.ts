import { signUp } from '../helpers/apiClient';
import { auditView } from './accessibility/audit';
import { test } from './accessibility/fixtures';
import { expectAccessibleModal, expectAccessibleState } from './accessibility/keyboard';
import { AUDITED_SCREENS } from './accessibility/screens';
import { expect, setSessionCookie } from './fixtures';
import { describeAtBothWidths } from './viewports';

describeAtBothWidths(() => {
  for (const screen of AUDITED_SCREENS) {
    test(`${screen.name} is accessible`, async ({ page, server, business, isDesktop }) => {
      const { account = 'owner', modals = [], phoneModals = [], desktopModals = [] } = screen;
      if (account === 'withoutBusiness') await setSessionCookie(page, await signUp(server));
      else if (account !== 'signedOut') await setSessionCookie(page, business[account]);
      await page.goto(`/app/${screen.getPath(business)}`);
      await page.getByText(screen.loadedText).filter({ visible: true }).first().waitFor();

      expect.soft(await auditView(page), screen.name).toEqual([]);
      const layoutModals = isDesktop ? desktopModals : phoneModals;
      for (const controlNames of [...modals, ...layoutModals]) {
        await expectAccessibleModal(page, controlNames);
      }
      for (const controlNames of screen.states ?? []) {
        await expectAccessibleState(page, controlNames);
      }
    });
  }
});

test('the audit reports text that is unreadable only in the dark theme', async ({ page }) => {
  await page.goto('/app/sign-in');
  await page.getByText('Forgot password?').waitFor();
  await page.addStyleTag({ content: 'h1 { color: black !important }' });

  expect(await auditView(page)).toEqual([expect.stringContaining('color-contrast (dark)')]);
});
