import { addMember, listNames, uploadDocument } from '../helpers/cabinet';
import { putLock } from '../helpers/locks';
import { getButton } from './buttons';
import { expect, signIn, test } from './fixtures';
import { describeAtBothWidths } from './viewports';

describeAtBothWidths(() => {
  test('acceptance 7: a member without sensitive access finds neither HR nor its papers', async ({
    server,
    owner,
    openSession,
  }) => {
    const member = await addMember(server, owner);
    const sensitiveMember = await addMember(server, owner, { sensitiveAccess: true });
    await uploadDocument(owner, { folderId: owner.folderIds.HR, name: 'Payroll register' });
    const drawerPath = `/app/drawers/${owner.drawerId}`;
    const memberPage = await openSession(member, drawerPath);
    const sensitivePage = await openSession(sensitiveMember, drawerPath);

    await expect(getButton(sensitivePage, /^HR/)).toBeVisible();
    await expect(getButton(memberPage, /^AP/)).toBeVisible();
    await expect(memberPage.getByText('HR', { exact: true })).toHaveCount(0);

    for (const page of [memberPage, sensitivePage]) {
      await page.goto('/app/search');
      await page.getByRole('searchbox').fill('Payroll register');
    }
    await expect(getButton(sensitivePage, /^Payroll register/)).toBeVisible();
    await expect(memberPage.getByText('Nothing found')).toBeVisible();
  });
});

test('acceptance 8: a file locked to member A is not listed for member B', async ({
  page,
  server,
  owner,
  openSession,
}) => {
  const memberA = await addMember(server, owner, { displayName: 'Ana' });
  const memberB = await addMember(server, owner, { displayName: 'Ben' });
  const folderId = owner.folderIds.AP;
  await uploadDocument(owner, { folderId, name: 'Loan agreement' });
  await uploadDocument(owner, { folderId, name: 'Invoice' });
  await signIn(page, owner, `/app/folders/${folderId}`);
  await getButton(page, /^Loan agreement/).click();
  await getButton(page, 'Lock').click();
  await page.getByRole('checkbox', { name: /Ana/ }).click();
  // This crosses the breakpoint, which must not close the sheet.
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.getByRole('link', { name: 'Trash' }).waitFor();
  await getButton(page, 'Save lock').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const pageA = await openSession(memberA, `/app/folders/${folderId}`);
  const pageB = await openSession(memberB, `/app/folders/${folderId}`);
  await expect(getButton(pageA, /^Loan agreement.*Locked/)).toBeVisible();
  await expect(getButton(pageB, /^Invoice/)).toBeVisible();
  await expect(pageB.getByText('Loan agreement')).toHaveCount(0);

  await getButton(page, 'History').click();
  await expect(page.getByText('locked it')).toBeVisible();
});

test('the Lock editor says why a checked member is still excluded', async ({
  page,
  server,
  owner,
}) => {
  await addMember(server, owner, { displayName: 'Ben' });
  await signIn(page, owner, `/app/folders/${owner.folderIds.HR}`);
  await getButton(page, 'Lock folder').click();
  await page.getByRole('checkbox', { name: /Ben/ }).click();

  await expect(page.getByText("Still can't see it: No access to sensitive papers")).toBeVisible();
});

test('Undo restores a removed lock', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  const { body: folder } = await putLock(owner, 'folder', owner.folderIds.AP, [member]);
  await signIn(page, owner, `/app/folders/${folder.id}`);
  await getButton(page, 'Lock folder').click();
  await getButton(page, 'Unlock').click();
  await expect(page.getByText('Save lock')).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect(page.getByText('Lock restored')).toBeVisible();
  expect((await owner.get(`/folders/${folder.id}/access`)).body.lockedTo).toEqual(folder.lockedTo);
});

test('Who can see this? names an inherited lock as the reason', async ({ page, server, owner }) => {
  await addMember(server, owner, { displayName: 'Ben' });
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
  await putLock(owner, 'folder', owner.folderIds.AP, []);
  await signIn(page, owner, `/app/documents/${id}`);
  await getButton(page, 'Who can see this?').click();

  await expect(page.getByRole('group', { name: "Can't see it" })).toContainText(
    /Ben.*Not on the folder's lock/,
  );
});

test('a move out of a locked folder first names who gains access', async ({
  page,
  server,
  owner,
}) => {
  const member = await addMember(server, owner, { displayName: 'Ben' });
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.Bank, name: 'Loan' });
  await putLock(owner, 'folder', owner.folderIds.Bank, []);
  await signIn(page, owner, `/app/documents/${id}`);
  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: 'Taxes' }).click();
  const dialog = page.getByRole('dialog', { name: 'Move to Taxes?' });
  await expect(dialog.getByRole('listitem')).toContainText(['Ben']);
  await getButton(dialog, 'Move').click();

  await expect(page.getByText('Main › Taxes')).toBeVisible();
  expect(await listNames(member, `/folders/${owner.folderIds.Taxes}/documents`)).toEqual(['Loan']);
});

test('Release shows a held entry to the team', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  const { id } = await uploadDocument(owner, { name: 'Receipt' });
  await signIn(page, owner, `/app/documents/${id}`);
  const reason = page.getByText("its pages haven't been read yet");
  await expect(reason).toBeVisible();
  await getButton(page, 'Release').click();
  await getButton(page.getByRole('dialog'), 'Release').click();

  await expect(reason).toBeHidden();
  expect(await listNames(member, '/basket')).toEqual(['Receipt']);
});

test('clearing the sensitive mark shows the document to members', async ({
  page,
  server,
  owner,
}) => {
  const member = await addMember(server, owner);
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP, sensitive: true });
  await signIn(page, owner, `/app/documents/${id}`);
  await page.getByRole('switch', { name: 'Sensitive' }).click();
  await getButton(page, 'Clear').click();

  await expect(page.getByRole('switch', { name: 'Sensitive' })).not.toBeChecked();
  expect((await member.get(`/documents/${id}`)).status).toBe(200);
});

test(
  'a document leaves the view of a member who marks it sensitive',
  { tag: '@desktop' },
  async ({ page, server, owner }) => {
    await uploadDocument(owner, { folderId: owner.folderIds.AP, name: 'Pay stub' });
    await signIn(page, await addMember(server, owner), `/app/folders/${owner.folderIds.AP}`);
    await getButton(page, /^Pay stub/).click();
    await getButton(page, 'Details').click();
    await page.getByRole('switch', { name: 'Sensitive' }).click();
    await getButton(page, 'Mark').click();

    await expect(page.getByText('Pay stub')).toHaveCount(0);
  },
);

test('marking a folder sensitive hides it from members', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  await signIn(page, owner, `/app/drawers/${owner.drawerId}`);
  await getButton(page, 'More actions for Bank').click();
  await getButton(page, 'Mark as sensitive').click();
  await getButton(page, 'Mark').click();

  await expect(getButton(page, /^Bank Empty Sensitive/)).toBeVisible();
  expect(await listNames(member, `/drawers/${owner.drawerId}/folders`)).not.toContain('Bank');
});
