import { signUp } from '@drawerful/test/helpers/apiClient';
import {
  addMember,
  createOwner,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { expect, test } from 'vitest';

const server = await getSharedServer();

function deleteAccount(client, currentPassword = client.password) {
  return client.post('/me/deletion', { currentPassword });
}

test('deletion needs the current password', async () => {
  const { body } = await deleteAccount(await signUp(server), 'not the password');
  expect(body.code).toBe('wrong_password');
});

test('deletion ends the sessions', async () => {
  const account = await signUp(server);
  await deleteAccount(account);
  expect((await account.get('/me')).status).toBe(401);
});

test("a deleted account's address can start a new account", async () => {
  const account = await signUp(server);
  await deleteAccount(account);
  const newAccount = await signUp(server, { email: account.email });
  expect(newAccount.memberId).not.toBe(account.memberId);
});

test("a document's history keeps the name of a deleted account", async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner, { displayName: 'Dana Reyes' });
  const document = await uploadDocument(member, { folderId: owner.folderIds.AP });
  await requireSuccess(deleteAccount(member));
  const { body } = await owner.get(`/documents/${document.id}/history`);
  expect(body.items.at(-1).namesById[member.memberId]).toBe('Dana Reyes');
});

test('the last owner of a team cannot delete their account', async () => {
  const owner = await createOwner(server);
  await addMember(server, owner);
  expect((await deleteAccount(owner)).body.code).toBe('last_owner');
});

test('the only member of a business can delete their account', async () => {
  expect((await deleteAccount(await createOwner(server))).status).toBe(204);
});
