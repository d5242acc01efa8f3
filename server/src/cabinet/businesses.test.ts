import { signUp } from '@drawerful/test/helpers/apiClient';
import { createOwner, listNames, type MemberClient } from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

it('makes its creator the owner', async () => {
  const { body } = await owner.get('/me');
  expect(body).toMatchObject({
    role: 'owner',
    businessId: owner.businessId,
    businessName: 'Test Co',
  });
});

it('starts with the drawer "Main"', async () => {
  expect(await listNames(owner, '/drawers')).toEqual(['Main']);
});

it('starts with the eleven default folders, empty and in order', async () => {
  const expectedNames = [
    'AP',
    'AR',
    'HR',
    'Bank',
    'Taxes',
    'Insurance',
    'Licenses & Permits',
    'Fleet',
    'Legal',
    'Medical',
    'I-9',
  ];
  const { body } = await owner.get(`/drawers/${owner.drawerId}/folders`);
  expect(body.items).toMatchObject(
    expectedNames.map((name) => ({ name, isDefault: true, documentCount: 0 })),
  );
});

it('refuses a second business for the same account', async () => {
  const { body } = await owner.post('/businesses', { name: 'Second Co' });
  expect(body.code).toBe('already_member');
});

it('creates one business from two concurrent requests', async () => {
  const client = await signUp(server);
  const responses = await Promise.all([
    client.post('/businesses', { name: 'Twice Co' }),
    client.post('/businesses', { name: 'Twice Co' }),
  ]);
  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});
