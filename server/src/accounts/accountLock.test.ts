import { signUp } from '@drawerful/test/helpers/apiClient';
import { createOwner, requireSuccess } from '@drawerful/test/helpers/cabinet';
import { createInvite } from '@drawerful/test/helpers/invites';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { createBusiness } from '../cabinet/businesses';
import { acceptInvite } from '../invites/acceptInvite';
import { members } from '../team/tables';
import { deleteAccount } from './deleteAccount';

const server = await getSharedServer();
const { dependencies } = server;
/** The account as two concurrent requests authenticated it, before either made a change. */
let account;

beforeEach(async () => {
  const client = await signUp(server);
  account = await requireSuccess(client.get('/me'));
});

function countMemberships() {
  return dependencies.database.$count(members, eq(members.id, account.id));
}

test('deletion ends a membership that began after the request was authenticated', async () => {
  const { code } = await createInvite(await createOwner(server), account.email);
  await acceptInvite(dependencies, account, code);
  await deleteAccount(dependencies, account);
  expect(await countMemberships()).toBe(0);
});

test('a deleted account cannot accept an invite', async () => {
  const { code } = await createInvite(await createOwner(server), account.email);
  await deleteAccount(dependencies, account);
  await expect(acceptInvite(dependencies, account, code)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a deleted account cannot create a business', async () => {
  await deleteAccount(dependencies, account);
  await expect(createBusiness(dependencies, account.id, 'Test Co')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('concurrent deletion and business creation leave no membership', async () => {
  await Promise.allSettled([
    createBusiness(dependencies, account.id, 'Test Co'),
    deleteAccount(dependencies, account),
  ]);
  expect(await countMemberships()).toBe(0);
});
