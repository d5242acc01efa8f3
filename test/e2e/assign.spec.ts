import type { Page } from '@playwright/test';
import { addMember, uploadDocument, type MemberClient } from '../helpers/cabinet';
import { clickButton } from './buttons';
import { choosePhotos } from './filePicker';
import { expect, signIn, test } from './fixtures';

async function choosePerson(page: Page, fieldName: RegExp, personName: string) {
  await clickButton(page, fieldName);
  await page.getByRole('radio', { name: personName }).click();
}

async function listItems(client: MemberClient, { upcoming = false } = {}) {
  return (await client.get(`/review-items?upcoming=${upcoming}`)).body.items;
}

test('a paper is assigned for review with a note', async ({ page, server, owner }) => {
  const member = await addMember(server, owner, { displayName: 'Ben Ortiz' });
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
  await signIn(page, owner, `/app/documents/${id}`);
  await clickButton(page, 'Assign for review');
  await page.getByRole('radio', { name: 'Ben Ortiz' }).click();
  await page.getByLabel('Note (optional)').fill('Check the total');
  await clickButton(page, 'Assign');

  await expect(page.getByText('To review · Ben Ortiz')).toBeVisible();
  expect(await listItems(member)).toMatchObject([{ documentId: id, note: 'Check the total' }]);
});

test('the picker says who cannot see the paper, and why', async ({ page, server, owner }) => {
  await addMember(server, owner, { displayName: 'Ben Ortiz' });
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });
  await signIn(page, owner, `/app/documents/${id}`);
  await clickButton(page, 'Assign for review');

  await expect(page.getByText("Ben Ortiz can't see this paper")).toBeVisible();
  await expect(page.getByText('No access to sensitive papers')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Ben Ortiz' })).toHaveCount(0);
});

test('a due date set in the Viewer reminds the chosen member', async ({ page, server, owner }) => {
  const member = await addMember(server, owner, { displayName: 'Ben Ortiz' });
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
  await signIn(page, owner, `/app/documents/${id}`);
  await clickButton(page, /^Due date/);
  await page.getByRole('textbox', { name: 'Due date' }).fill('2040-03-05');
  await choosePerson(page, /^Remind whom\?:/, 'Ben Ortiz');
  await clickButton(page, 'Save');

  await expect.poll(() => listItems(member, { upcoming: true })).toMatchObject([{ reason: 'due' }]);
});

test('the member chosen on Review Scan gets the due item', async ({ page, server, owner }) => {
  const member = await addMember(server, owner, { displayName: 'Ben Ortiz' });
  await signIn(page, owner, `/app/scan?folderId=${owner.folderIds.AP}`);
  await choosePhotos(page);
  await clickButton(page, 'Finish');
  await page.getByRole('textbox', { name: 'Due date' }).fill('2040-03-05');
  await choosePerson(page, /^Remind whom\?:/, 'Ben Ortiz');
  await clickButton(page, 'File now');

  await expect.poll(() => listItems(member, { upcoming: true })).toMatchObject([{ reason: 'due' }]);
});

test("a removed member's items go to the chosen member", async ({ page, server, owner }) => {
  const removedMember = await addMember(server, owner);
  const successor = await addMember(server, owner, { displayName: 'Carla Diaz' });
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
  await owner.post(`/documents/${id}/review-items`, { assigneeId: removedMember.memberId });
  await signIn(page, owner, `/app/team/members/${removedMember.memberId}`);
  await clickButton(page, 'Remove from team');
  await choosePerson(page, /^Who takes/, 'Carla Diaz');
  await clickButton(page, 'Remove');

  await expect.poll(() => listItems(successor)).toMatchObject([{ documentId: id }]);
});
