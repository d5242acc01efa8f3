import { randomUUID } from 'node:crypto';
import { DEFAULT_FOLDER_NAMES, endpoints, SENSITIVE_FOLDER_NAMES } from '@drawerful/contract';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { startFakeApi } from '../fakeApi';
import { ApiClient } from '../helpers/apiClient';
import {
  addMember,
  createDocument,
  createOwner,
  listNames,
  requireSuccess,
  uploadDocument,
  type MemberClient,
} from '../helpers/cabinet';
import { createJpeg } from '../helpers/files';
import { putFile } from '../helpers/pages';
import { startTestServer } from '../helpers/server';

const server = await startTestServer();
afterAll(() => server.close());

async function createRealTeam() {
  const owner = await createOwner(server, { displayName: 'Olivia' });
  return { owner, member: await addMember(server, owner, { displayName: 'Marco' }) };
}

async function createFakeTeam() {
  const api = await startFakeApi();
  onTestFinished(api.close);
  const owner = api.addMember({ role: 'owner', displayName: 'Olivia' });
  return { owner, member: api.addMember({ displayName: 'Marco' }) };
}

describe.each([
  ['the real server', createRealTeam],
  ['the fake API', createFakeTeam],
])('%s', (_name, createTeam) => {
  let owner: MemberClient;
  let member: MemberClient;
  beforeEach(async () => {
    ({ owner, member } = await createTeam());
  });

  function uploadInvoice(name = 'March invoice') {
    return uploadDocument(owner, { name, folderId: owner.folderIds.AP });
  }

  function uploadPayroll() {
    return uploadDocument(owner, { name: 'March payroll', folderId: owner.folderIds.HR });
  }

  test('a password starts a session', async () => {
    const { baseUrl, email, password } = member;
    const { token } = await requireSuccess(
      new ApiClient(baseUrl).post('/auth/login', { email, password }),
    );

    const { body } = await new ApiClient(baseUrl, token).get('/auth/session');

    expect(endpoints.getSession.response.parse(body).member).toMatchObject({
      id: member.memberId,
      businessName: 'Test Co',
      role: 'member',
      sensitiveAccess: false,
    });
  });

  test('a wrong password gets 401', async () => {
    const response = await member.post('/auth/login', { email: member.email, password: 'wrong' });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  test('a signed-out token gets 401', async () => {
    await requireSuccess(member.post('/auth/logout'));

    const response = await member.get('/cabinet');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  test('members are listed by name', async () => {
    const { body } = await owner.get('/members');

    const { items } = endpoints.listMembers.response.parse(body);
    expect(items.map(({ displayName }) => displayName)).toEqual(['Marco', 'Olivia']);
  });

  test("a member's cabinet omits sensitive folders and their counts", async () => {
    await uploadInvoice();
    await uploadPayroll();

    const cabinet = endpoints.getCabinet.response.parse((await member.get('/cabinet')).body);

    const expectedNames = DEFAULT_FOLDER_NAMES.filter(
      (name) => !SENSITIVE_FOLDER_NAMES.includes(name),
    );
    expect(cabinet.folders.map(({ name }) => name)).toEqual(expectedNames);
    expect(cabinet.drawers).toMatchObject([{ name: 'Main', documentCount: 1 }]);
  });

  test('a folder is paginated newest first', async () => {
    await uploadInvoice('First');
    await uploadInvoice('Second');
    const path = `/folders/${owner.folderIds.AP}/documents?limit=1`;

    const firstPage = await requireSuccess(member.get(path));
    const secondPage = await requireSuccess(member.get(`${path}&cursor=${firstPage.nextCursor}`));

    expect(firstPage.items).toMatchObject([{ name: 'Second' }]);
    expect(secondPage).toMatchObject({ items: [{ name: 'First' }], nextCursor: null });
  });

  test('a held basket entry is hidden from other members', async () => {
    await uploadDocument(owner, { name: 'Letter' });

    expect(await listNames(owner, '/basket')).toEqual(['Letter']);
    expect(await listNames(member, '/basket')).toEqual([]);
  });

  test('a document is listed only for its uploader until its last file arrives', async () => {
    const folderId = owner.folderIds.AP;
    const { id } = await createDocument(owner, { name: 'Lease', folderId, fileCount: 2 });

    await requireSuccess(putFile(owner, id, 0, await createJpeg()));

    expect(await listNames(owner, `/folders/${folderId}/documents`)).toEqual(['Lease']);
    expect(await listNames(member, `/folders/${folderId}/documents`)).toEqual([]);
  });

  test('a repeated upload adds no page', async () => {
    const jpeg = await createJpeg();
    const { id } = await uploadDocument(owner, { files: [jpeg] });

    await requireSuccess(putFile(owner, id, 0, jpeg));

    const { body } = await owner.get(`/documents/${id}`);
    expect(endpoints.getDocument.response.parse(body)).toMatchObject({
      status: 'basket',
      pageCount: 1,
      nextIndex: 1,
    });
  });

  test('a wrong checksum gets 422', async () => {
    const { id } = await createDocument(owner);
    const headers = { 'x-sha256': '0'.repeat(64) };

    const response = await owner.put(`/documents/${id}/pages/0`, await createJpeg(), headers);

    expect(response).toMatchObject({ status: 422, body: { code: 'hash_mismatch' } });
  });

  test.each(['', '/history'])(
    'hidden, unknown and malformed ids get 403 from /documents/:id%s',
    async (suffix) => {
      const hiddenDocument = await uploadPayroll();

      for (const id of [hiddenDocument.id, randomUUID(), 'malformed']) {
        const response = await member.get(`/documents/${id}${suffix}`);
        expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
      }
    },
  );

  test('search matches word prefixes of visible documents only', async () => {
    await uploadInvoice();
    await uploadPayroll();

    expect(await listNames(member, '/search?q=marc')).toEqual(['March invoice']);
  });

  test('a repeated search is recorded once', async () => {
    await member.post('/search/recent', { query: 'fuel' });
    await member.post('/search/recent', { query: 'fuel' });

    expect((await member.get('/search/recent')).body.items).toMatchObject([{ query: 'fuel' }]);
  });

  test('history lists events newest first, with the names of their actors', async () => {
    const { id } = await uploadInvoice();
    await member.get(`/documents/${id}`);

    const { body } = await owner.get(`/documents/${id}/history`);

    expect(endpoints.listDocumentHistory.response.parse(body).items).toMatchObject([
      { action: 'view', namesById: { [member.memberId]: 'Marco' } },
      { action: 'create', namesById: { [owner.memberId]: 'Olivia' } },
    ]);
  });

  test.each(['drawers', 'folders', 'documents'] as const)(
    'a lock under /%s hides a document until it is removed',
    async (collection) => {
      const { id } = await uploadInvoice();
      const itemIds = { drawers: owner.drawerId, folders: owner.folderIds.AP, documents: id };
      const lockPath = `/${collection}/${itemIds[collection]}/lock`;

      await requireSuccess(owner.put(lockPath, { lockedTo: [owner.memberId] }));
      expect((await member.get(`/documents/${id}`)).status).toBe(403);

      await requireSuccess(owner.put(lockPath, { lockedTo: null }));
      expect((await member.get(`/documents/${id}`)).status).toBe(200);
    },
  );

  test("a folder's access list names each condition that a member fails", async () => {
    const path = `/folders/${owner.folderIds.HR}`;
    await requireSuccess(owner.put(`${path}/lock`, { lockedTo: [] }));

    expect((await owner.get(`${path}/access`)).body).toMatchObject({
      lockedTo: [owner.memberId],
      members: [
        { displayName: 'Marco', failedConditions: ['folderLock', 'folderSensitivity'] },
        { displayName: 'Olivia', failedConditions: [] },
      ],
    });
  });

  test('a suggestion needs consent', async () => {
    const { id } = await uploadInvoice();

    const response = await owner.post(`/documents/${id}/suggest`);

    expect(response).toMatchObject({ status: 403, body: { code: 'consent_required' } });
  });

  test('only an owner can set a lock', async () => {
    const response = await member.put(`/folders/${member.folderIds.AP}/lock`, { lockedTo: null });

    expect(response).toMatchObject({ status: 403, body: { code: 'owner_required' } });
  });
});
