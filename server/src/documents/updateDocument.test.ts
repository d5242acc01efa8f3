import {
  addMember,
  createDocument,
  createOwner,
  type MemberClient,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function patchDocument(client: MemberClient, id: string, fields: object) {
  const { body } = await client.patch(`/documents/${id}`, fields);
  return body;
}

describe('editing', () => {
  it('changes only the given fields', async () => {
    const document = await uploadDocument(owner, {
      folderId: owner.folderIds.AP,
      dueDate: '2026-04-01',
      sensitive: true,
    });
    await patchDocument(owner, document.id, { name: 'Invoice 42' });
    const { body } = await owner.get(`/documents/${document.id}`);
    expect(body).toEqual({ ...document, name: 'Invoice 42', updatedAt: expect.any(String) });
  });

  it('replaces a blank name with the capture time', async () => {
    const { id } = await uploadDocument(owner, {
      name: 'Invoice',
      capturedAt: '2026-03-15T02:30:00Z',
    });
    expect(await patchDocument(owner, id, { name: ' ' })).toMatchObject({
      name: 'Scan 2026-03-15 02:30',
    });
  });

  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
    'stores dates unchanged in %s',
    async (timeZone) => {
      const member = await addMember(server, owner, { timeZone });
      const { id } = await uploadDocument(member);
      const dates = { paperDate: '2024-02-29', dueDate: '2026-01-01', expiryDate: '2026-12-31' };
      await patchDocument(member, id, dates);
      expect((await member.get(`/documents/${id}`)).body).toMatchObject(dates);
    },
  );

  it('clears a date that is set to null', async () => {
    const { id } = await uploadDocument(owner, { dueDate: '2026-04-01' });
    await patchDocument(owner, id, { dueDate: null });
    expect((await owner.get(`/documents/${id}`)).body.dueDate).toBeNull();
  });

  it('ignores fields that a client may not set', async () => {
    const { id } = await createDocument(owner);
    const document = await patchDocument(owner, id, {
      name: 'Invoice',
      status: 'basket',
      holdReason: null,
    });
    expect(document).toMatchObject({ status: 'uploading', holdReason: 'unread' });
  });
});

describe('moving', () => {
  it('files a Filing Basket entry and ends its hold', async () => {
    const { id } = await uploadDocument(owner);
    const document = await patchDocument(owner, id, { folderId: owner.folderIds.AP });
    expect(document).toMatchObject({
      folderId: owner.folderIds.AP,
      status: 'filed',
      holdReason: null,
    });
  });

  it('holds a document that returns to the Filing Basket', async () => {
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    const document = await patchDocument(owner, id, { folderId: null });
    expect(document).toMatchObject({ status: 'basket', holdReason: 'unread' });
  });

  it('leaves an unfinished document "uploading"', async () => {
    const { id } = await createDocument(owner);
    const document = await patchDocument(owner, id, { folderId: owner.folderIds.AP });
    expect(document.status).toBe('uploading');
  });

  it('refuses a folder that the member cannot see', async () => {
    const member = await addMember(server, owner);
    const { id } = await uploadDocument(member);
    const error = await patchDocument(member, id, { folderId: owner.folderIds.HR });
    expect(error.code).toBe('forbidden');
  });
});

describe('sensitivity', () => {
  it('is inherited from the destination folder', async () => {
    const { id } = await uploadDocument(owner);
    const document = await patchDocument(owner, id, {
      folderId: owner.folderIds.HR,
      sensitive: false,
    });
    expect(document.sensitive).toBe(true);
  });

  it('remains after a move out of a sensitive folder', async () => {
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });
    const document = await patchDocument(owner, id, { folderId: owner.folderIds.AP });
    expect(document.sensitive).toBe(true);
  });

  it('can be cleared with sensitive access during a move out', async () => {
    const member = await addMember(server, owner, { sensitiveAccess: true });
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });
    const document = await patchDocument(member, id, {
      folderId: owner.folderIds.AP,
      sensitive: false,
    });
    expect(document.sensitive).toBe(false);
  });

  it('cannot be cleared inside a sensitive folder', async () => {
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });
    const error = await patchDocument(owner, id, { sensitive: false });
    expect(error.code).toBe('always_sensitive');
  });

  it('cannot be cleared without sensitive access, even by the creator', async () => {
    const member = await addMember(server, owner);
    const { id } = await uploadDocument(member, { sensitive: true });
    const error = await patchDocument(member, id, { sensitive: false });
    expect(error.code).toBe('sensitive_access_required');
  });
});
