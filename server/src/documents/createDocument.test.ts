import { randomUUID } from 'node:crypto';
import {
  addMember,
  buildDocumentBody,
  createDocument,
  createOwner,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('a new document', () => {
  it('starts "uploading" and held in the Filing Basket', async () => {
    expect(await createDocument(owner)).toMatchObject({
      status: 'uploading',
      holdReason: 'unread',
      pages: [],
      nextIndex: 0,
      createdBy: owner.memberId,
    });
  });

  it.each([
    ['America/Los_Angeles', '2026-03-14', '19:30'],
    ['Pacific/Kiritimati', '2026-03-15', '16:30'],
    ['America/Noronha', '2026-03-15', '00:30'],
    ['Asia/Kolkata', '2026-03-15', '08:00'],
  ])(
    'takes its default name and date from the capture time in %s',
    async (timeZone, date, time) => {
      const member = await addMember(server, owner, { timeZone });
      const document = await createDocument(member, {
        name: '  ',
        capturedAt: '2026-03-15T02:30:00Z',
      });
      expect(document).toMatchObject({ name: `Scan ${date} ${time}`, paperDate: date });
    },
  );

  it('takes its default date from the request time without a capture time', async () => {
    const document = await createDocument(owner);
    expect(document.paperDate).toBe(document.createdAt.slice(0, 10));
  });

  it('inherits the sensitivity of its folder', async () => {
    const document = await createDocument(owner, {
      folderId: owner.folderIds.HR,
      sensitive: false,
    });
    expect(document.sensitive).toBe(true);
  });

  it('is sensitive by default when a sensitive folder is suggested', async () => {
    const document = await createDocument(owner, { suggestedFolderId: owner.folderIds.HR });
    expect(document.sensitive).toBe(true);
  });

  it('drops a suggested folder that its creator cannot see', async () => {
    const member = await addMember(server, owner);
    const document = await createDocument(member, { suggestedFolderId: owner.folderIds.HR });
    expect(document).toMatchObject({ suggestedFolderId: null, sensitive: false });
  });

  it('is refused in a folder that its creator cannot see', async () => {
    const member = await addMember(server, owner);
    const { body } = await member.post(
      '/documents',
      buildDocumentBody({ folderId: owner.folderIds.HR }),
    );
    expect(body.code).toBe('forbidden');
  });

  it.each([
    { name: 'x'.repeat(81) },
    { dueDate: '2026-02-30' },
    { paperDate: '2026-03-15T00:00:00Z' },
    { capturedAt: '0000-01-01T00:00:00Z' },
    { capturedAt: '9999-12-31T23:59:59Z' },
    { fileCount: 0 },
  ])('is refused with %j', async (fields) => {
    const { status } = await owner.post('/documents', buildDocumentBody(fields));
    expect(status).toBe(400);
  });
});

describe('a repeated create', () => {
  it('changes nothing, even with other fields', async () => {
    const document = await createDocument(owner, { name: 'Invoice' });
    const repeat = await createDocument(owner, {
      id: document.id,
      name: 'Other',
      folderId: owner.folderIds.AP,
    });
    expect(repeat).toEqual(document);
  });

  it('writes one "create" event when the requests are concurrent', async () => {
    const id = randomUUID();
    await Promise.all(Array.from({ length: 8 }, () => createDocument(owner, { id })));
    const { body } = await owner.get(`/documents/${id}/history`);
    expect(body.items).toMatchObject([{ action: 'create' }]);
  });

  it('succeeds after the original folder is deleted', async () => {
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    await owner.patch(`/documents/${id}`, { folderId: owner.folderIds.AR });
    await requireSuccess(owner.delete(`/folders/${owner.folderIds.AP}`));
    const repeat = await createDocument(owner, { id, folderId: owner.folderIds.AP });
    expect(repeat.folderId).toBe(owner.folderIds.AR);
  });

  it('returns the first response once the document is hidden from its creator', async () => {
    const member = await addMember(server, owner);
    const body = buildDocumentBody({ folderId: owner.folderIds.AP });
    const firstResponse = await createDocument(member, body);
    await uploadDocument(member, body);
    await requireSuccess(
      owner.patch(`/documents/${body.id}`, { name: 'Final warning', folderId: owner.folderIds.HR }),
    );
    expect(await createDocument(member, body)).toEqual(firstResponse);
  });

  it('is refused for anyone but the creator', async () => {
    const member = await addMember(server, owner);
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });
    const { body } = await member.post('/documents', buildDocumentBody({ id }));
    expect(body.code).toBe('document_id_conflict');
  });
});
