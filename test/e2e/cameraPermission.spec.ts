import { auditView } from './accessibility/audit';
import { getButton } from './buttons';
import { expect, signIn } from './fixtures';
import { test } from './fullChromium';

test.use({ hasTouch: true });

test('acceptance 12: with the camera denied, Scan shows an explanation and Open Settings', async ({
  page,
  owner,
}) => {
  await signIn(page, owner);

  await getButton(page, 'Scan').click();

  await expect(page.getByText('Drawerful uses the camera only to scan')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('the explanation of a denied camera is accessible', async ({ page, owner }) => {
  await signIn(page, owner, '/app/scan');
  await getButton(page, 'Open Settings').waitFor();

  expect(await auditView(page)).toEqual([]);
});
