import { ApiClient, createEmailAddress, signUp } from '@drawerful/test/helpers/apiClient';
import { createOwner } from '@drawerful/test/helpers/cabinet';
import { acceptInvite, createInvite } from '@drawerful/test/helpers/invites';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

const SERVER_OPTIONS = { env: { SIGN_UP: 'invited' } };
const INVITE_REQUIRED = { status: 403, body: { code: 'invite_required' } };

let server;
let visitor;
let owner;

beforeAll(async () => {
  server = await startTestServer(SERVER_OPTIONS);
  visitor = new ApiClient(server.url);
  owner = await createOwner(server);
});
afterAll(() => server.close());

function signUpWithPassword(email) {
  return visitor.post('/auth/signup', { email, password: 'a long password', displayName: 'Ana' });
}

async function signInWithMailedCode(email) {
  await visitor.post('/auth/email-link', { email });
  return visitor.post('/auth/email-link', { email, code: server.mailbox.getLatestCode(email) });
}

test('an uninvited address cannot sign up with a password', async () => {
  expect(await signUpWithPassword(createEmailAddress())).toMatchObject(INVITE_REQUIRED);
});

test('an uninvited address cannot sign up with a mailed code', async () => {
  expect(await signInWithMailedCode(createEmailAddress())).toMatchObject(INVITE_REQUIRED);
});

test('a request for a code does not reveal that an address is uninvited', async () => {
  const response = await visitor.post('/auth/email-link', { email: createEmailAddress() });
  expect(response.status).toBe(202);
});

test('an invited address signs up with a password and joins', async () => {
  const { email, code } = await createInvite(owner, createEmailAddress());
  const invitee = await signUp(server, { email: email.toUpperCase() });
  expect((await acceptInvite(invitee, code)).status).toBe(200);
});

test('an invited address signs up with a mailed code', async () => {
  const { email } = await createInvite(owner, createEmailAddress());
  expect((await signInWithMailedCode(email)).status).toBe(200);
});

test('a member signs in with a mailed code after using their invite', async () => {
  const { email, code } = await createInvite(owner, createEmailAddress());
  await acceptInvite(await signUp(server, { email }), code);
  expect((await signInWithMailedCode(email)).status).toBe(200);
});

test('a revoked invite does not allow sign-up', async () => {
  const { id, email } = await createInvite(owner, createEmailAddress());
  await owner.delete(`/invites/${id}`);
  expect(await signUpWithPassword(email)).toMatchObject(INVITE_REQUIRED);
});

test('an invited address cannot create a second business', async () => {
  const { email } = await createInvite(owner, createEmailAddress());
  const invitee = await signUp(server, { email });
  expect(await invitee.post('/businesses', { name: 'Second Co' })).toMatchObject(INVITE_REQUIRED);
});

test('only one of two concurrent first businesses is created', async () => {
  const emptyServer = await startTestServer(SERVER_OPTIONS);
  onTestFinished(() => emptyServer.close());
  const clients = [await signUp(emptyServer), await signUp(emptyServer)];
  const responses = await Promise.all(
    clients.map((client) => client.post('/businesses', { name: 'First Co' })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});
