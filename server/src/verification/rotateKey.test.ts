import { randomBytes } from 'node:crypto';
import { ApiClient, createEmailAddress, signUp } from '@drawerful/test/helpers/apiClient';
import { createOwner, uploadDocument } from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { acceptInvite, createInvite } from '@drawerful/test/helpers/invites';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createDependencies } from '../dependencies';
import { invites } from '../invites/tables';
import { startServer, type RunningServer } from '../server';
import { WrongKeyError } from '../storage/keyCheck';
import { rotateEncryptionKey } from './rotateKey';

const NEW_KEY = randomBytes(32);

let server: TestServer;
let secondServer: RunningServer | undefined;

beforeEach(async () => {
  server = await startTestServer({ tasks: [], env: { LOG_LEVEL: 'silent' } });
  secondServer = undefined;
});
afterEach(async () => {
  await secondServer?.close();
  await server.close();
});

function rotateKey(oldKey = server.dependencies.settings.encryptionKey) {
  return rotateEncryptionKey(server.dependencies.database, oldKey, NEW_KEY);
}

async function startSecondServer(encryptionKey: Buffer) {
  const dependencies = createDependencies({ ...server.dependencies.settings, encryptionKey });
  secondServer = await startServer(dependencies, { tasks: [] });
  return secondServer;
}

test('a server with a wrong key does not start, even before any business exists', async () => {
  await expect(startSecondServer(randomBytes(32))).rejects.toThrow(WrongKeyError);
});

test('after a rotation, a server with the old key does not start', async () => {
  await rotateKey();

  const oldKey = server.dependencies.settings.encryptionKey;
  await expect(startSecondServer(oldKey)).rejects.toThrow(WrongKeyError);
});

test('a document opens with the new key after a repeated rotation', async () => {
  const owner = await createOwner(server);
  const pdf = await createPdf();
  const { id } = await uploadDocument(owner, { files: [pdf] });

  await rotateKey();
  await rotateKey();

  const { url } = await startSecondServer(NEW_KEY);
  expect((await new ApiClient(url, owner.token).get(`/documents/${id}/pdf`)).body).toEqual(pdf);
});

test('a pending invite is accepted after a rotation', async () => {
  const email = createEmailAddress();
  const { code } = await createInvite(await createOwner(server), email);

  await rotateKey();

  const invitee = await signUp(await startSecondServer(NEW_KEY), { email });
  expect((await acceptInvite(invitee, code)).status).toBe(200);
});

test('a damaged invite code does not stop a rotation', async () => {
  await createInvite(await createOwner(server), createEmailAddress());
  await server.dependencies.database.update(invites).set({ encryptedCode: Buffer.alloc(40) });

  await expect(rotateKey()).resolves.toBeUndefined();
});

test('a rotation that fails after rewrapping the keys changes nothing', async () => {
  const { database, settings } = server.dependencies;
  const owner = await createOwner(server);
  const { id } = await uploadDocument(owner, { files: [await createPdf()] });
  await database.execute('alter table key_checks add constraint failing check (false) not valid');

  await expect(rotateKey()).rejects.toThrow('update "key_checks"');

  await database.execute('alter table key_checks drop constraint failing');
  const { url } = await startSecondServer(settings.encryptionKey);
  expect((await new ApiClient(url, owner.token).get(`/documents/${id}/pdf`)).status).toBe(200);
});

test('a server that still runs with the old key cannot create a business', async () => {
  await rotateKey();

  await expect(createOwner(server)).rejects.toThrow('status=500');
});

test('a rotation needs the current key', async () => {
  await expect(rotateKey(randomBytes(32))).rejects.toThrow(WrongKeyError);
});
