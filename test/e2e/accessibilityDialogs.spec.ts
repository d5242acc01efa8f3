import { addMember, setLock, uploadDocument } from '../helpers/cabinet';
import { auditView } from './accessibility/audit';
import { padName } from './accessibility/business';
import { activateControls, expectAccessibleModal } from './accessibility/keyboard';
import { expect, signIn, test } from './fixtures';
import { describeAtBothWidths } from './viewports';

// Each of these dialogs needs data that the shared audit business does not have.
describeAtBothWidths(() => {
  test('stepping down as owner is accessible', async ({ page, server, owner }) => {
    await addMember(server, owner, { role: 'owner' });
    await signIn(page, owner, `/app/team/members/${owner.memberId}`);
    await activateControls(page, [/^Member/, /^Whole cabinet/]);

    await expectAccessibleModal(page, ['Save changes']);
  });

  test('clearing the sensitive mark is accessible', async ({ page, owner }) => {
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP, sensitive: true });
    await signIn(page, owner, `/app/documents/${id}`);

    await expectAccessibleModal(page, ['Sensitive']);
  });

  test('a partial bulk result is accessible', async ({ page, server, owner, isDesktop }) => {
    const folderId = owner.folderIds.AP;
    await addMember(server, owner, { displayName: padName('Rosa') });
    await uploadDocument(owner, { folderId });
    const { id } = await uploadDocument(owner, { folderId, name: padName('Invoice') });
    await setLock(server, 'document', id, [owner]);
    await signIn(page, owner, `/app/folders/${folderId}`);
    if (!isDesktop) await activateControls(page, ['Select']);
    await activateControls(page, ['Select all', 'Assign', /Rosa/, 'Assign']);
    await page.getByRole('dialog', { name: /^1 of 2 papers/ }).waitFor();

    expect(await auditView(page)).toEqual([]);
  });

  test('confirming a large deletion is accessible', async ({ page, owner, isDesktop }) => {
    const folderId = owner.folderIds.AP;
    await Promise.all(Array.from({ length: 26 }, () => uploadDocument(owner, { folderId })));
    await signIn(page, owner, `/app/folders/${folderId}`);
    if (!isDesktop) await activateControls(page, ['Select']);
    await activateControls(page, ['Select all', 'Delete']);
    await page.getByRole('dialog', { name: 'Delete 26 papers?' }).waitFor();

    expect(await auditView(page)).toEqual([]);
  });
});
