import { randomUUID } from 'node:crypto';
import { createDocument, updateDocumentRow, uploadDocument } from '../helpers/cabinet';
import { createJpeg } from '../helpers/files';
import { putFile } from '../helpers/pages';
import { auditView } from './accessibility/audit';
import { padName } from './accessibility/business';
import { activateControls, expectAccessibleModal } from './accessibility/keyboard';
import { expect, setSessionCookie, signIn, test } from './fixtures';
import { describeAtBothWidths } from './viewports';

describeAtBothWidths(() => {
  test('a list is accessible after a load error and offline', async ({ page, context, owner }) => {
    const folderId = owner.folderIds.AP;
    await uploadDocument(owner, { name: padName('Invoice'), folderId });
    await page.route(`**/folders/${folderId}/documents?*`, (route) =>
      route.fulfill({ status: 500 }),
    );
    await signIn(page, owner, `/app/folders/${folderId}`);
    await page.getByText("This didn't load").waitFor();
    expect.soft(await auditView(page), 'load error').toEqual([]);

    await page.unrouteAll();
    await activateControls(page, ['Retry']);
    await page
      .getByText(/^Invoice/)
      .filter({ visible: true })
      .waitFor();
    await context.setOffline(true);
    await page
      .getByText(/^You're offline/)
      .filter({ visible: true })
      .first()
      .waitFor();
    expect(await auditView(page), 'offline').toEqual([]);
  });

  test('a screen that failed to load is accessible', async ({ page, owner }) => {
    await page.route('**/assets/ExportScreen-*.js', (route) => route.abort());
    await setSessionCookie(page, owner);
    await page.goto('/app/export');
    await page.getByText("This screen didn't open").waitFor();

    expect(await auditView(page)).toEqual([]);
  });

  test('an unavailable document is accessible', async ({ page, owner }) => {
    await signIn(page, owner, `/app/documents/${randomUUID()}`);
    await page.getByText("isn't available").waitFor();

    expect(await auditView(page)).toEqual([]);
  });

  test('a toast with an action is accessible', async ({ page, owner, isDesktop }) => {
    const folderId = owner.folderIds.AP;
    await uploadDocument(owner, { folderId });
    await signIn(page, owner, `/app/folders/${folderId}`);
    if (!isDesktop) await activateControls(page, ['Select']);
    await activateControls(page, ['Select all', 'Delete']);
    await page.getByRole('button', { name: 'Undo' }).waitFor();

    expect(await auditView(page)).toEqual([]);
  });

  test("Sort's summary is accessible", async ({ page, owner }) => {
    await uploadDocument(owner, { name: padName('Letter') });
    await signIn(page, owner, '/app/basket/sort');
    await page.getByRole('textbox', { name: 'Folder' }).pressSequentially('ap\n');
    await page.getByRole('button', { name: 'Undo' }).waitFor();

    expect(await auditView(page)).toEqual([]);
  });

  test('an incomplete document is accessible', async ({ page, server, owner }) => {
    const document = await createDocument(owner, { folderId: owner.folderIds.AP, fileCount: 2 });
    await putFile(owner, document.id, 0, await createJpeg());
    await updateDocumentRow(server, document.id, { status: 'failed' });
    await signIn(page, owner, `/app/documents/${document.id}`);
    await page.getByText(/^Some pages never arrived/).waitFor();

    expect.soft(await auditView(page)).toEqual([]);
    await expectAccessibleModal(page, ['Mark complete']);
  });
});
