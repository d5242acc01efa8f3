import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createPdf } from '../helpers/files';
import { auditView } from './accessibility/audit';
import { padName } from './accessibility/business';
import { test } from './accessibility/fixtures';
import {
  activateControls,
  expectAccessibleModal,
  expectAccessibleState,
} from './accessibility/keyboard';
import { expect, setSessionCookie } from './fixtures';
import { describeAtBothWidths } from './viewports';

describeAtBothWidths(() => {
  test('the first-run guide is accessible', async ({ page, owner }) => {
    await setSessionCookie(page, owner);
    await page.goto('/app/');
    await page.getByRole('heading', { name: 'Get started' }).waitFor();

    expect.soft(await auditView(page)).toEqual([]);
    await expectAccessibleModal(page, [/^Set your reminders/]);
  });

  test('a selection and its sheets are accessible', async ({ page, business, isDesktop }) => {
    await setSessionCookie(page, business.owner);
    await page.goto(`/app/folders/${business.folder.id}`);
    if (!isDesktop) await activateControls(page, ['Select']);

    await expectAccessibleState(page, ['Select all']);
    for (const name of ['Assign', 'Lock', 'Merge', 'Download'])
      await expectAccessibleModal(page, [name]);
    await activateControls(page, ['Move', /^AP/]);
    await page.getByRole('dialog', { name: 'Confirm this move' }).waitFor();
    expect(await auditView(page)).toEqual([]);
  });

  test("Sort's folder suggestions are accessible", async ({ page, business }) => {
    await setSessionCookie(page, business.owner);
    await page.goto('/app/basket/sort');

    await page.getByRole('textbox', { name: 'Folder' }).fill('s');

    expect(await auditView(page)).toEqual([]);
  });

  test('Import is accessible at each step', async ({ page, owner }, testInfo) => {
    const rootDirectory = testInfo.outputPath('Office');
    const payrollDirectory = path.join(rootDirectory, padName('Payroll'));
    await mkdir(payrollDirectory, { recursive: true });
    await writeFile(path.join(payrollDirectory, `${padName('Stub')}.pdf`), await createPdf());
    await writeFile(path.join(payrollDirectory, `${padName('Notes')}.docx`), 'text');
    await setSessionCookie(page, owner);
    await page.goto('/app/import');
    await page.getByRole('button', { name: 'Choose a folder' }).waitFor();
    expect.soft(await auditView(page), 'start').toEqual([]);

    const chooser = page.waitForEvent('filechooser');
    await activateControls(page, ['Choose a folder']);
    await (await chooser).setFiles(rootDirectory);
    await expectAccessibleState(page, [/^Not a PDF/]);
    const groupName = /^(?!Import).*Payroll/;
    await expectAccessibleModal(page, [groupName]);
    await expectAccessibleState(page, [groupName, 'Change the names']);
    await expectAccessibleState(page, ['Use these names', /^Goes to/]);
    await activateControls(page, [/^HR/, 'Done']);

    await activateControls(page, ['Import 1 file']);
    await page
      .getByText(/^1 file imported/)
      .first()
      .waitFor();
    expect(await auditView(page), 'summary').toEqual([]);
  });
});
