import {
  addMember,
  createOwner,
  type MemberClient,
  requireSuccess,
  setLock,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { computeSha256, createPdf } from '@drawerful/test/helpers/files';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { and, eq } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { pages } from '../pages/tables';

const server = await getSharedServer();
let owner: MemberClient;
let file: Buffer;
let originalId: string;

beforeAll(async () => {
  file = await createPdf({ pageTexts: ['One', 'Two'] });
});
beforeEach(async () => {
  owner = await createOwner(server);
  const original = await uploadDocument(owner, {
    name: 'Original',
    folderId: owner.folderIds.AP,
    files: [file],
  });
  originalId = original.id;
});

async function getDuplicate(client: MemberClient, id: string) {
  return (await requireSuccess(client.get(`/documents/${id}/duplicate`))).duplicate;
}

async function lookUpFile(client: MemberClient, folderId: string | null) {
  const body = { folderId, hashes: [computeSha256(file)] };
  return (await requireSuccess(client.post('/files/lookup', body))).hashes;
}

describe('GET /documents/:id/duplicate', () => {
  it('names a visible document with the same file', async () => {
    const copy = await uploadDocument(owner, { files: [file] });
    expect(await getDuplicate(owner, copy.id)).toEqual({
      id: originalId,
      name: 'Original',
      folderId: owner.folderIds.AP,
    });
  });

  it("ignores another business's document", async () => {
    await uploadDocument(await createOwner(server), { files: [file] });
    expect(await getDuplicate(owner, originalId)).toBeNull();
  });

  it('ignores a hidden document', async () => {
    const member = await addMember(server, owner);
    await setLock(server, 'document', originalId, [owner]);
    const copy = await uploadDocument(member, { files: [file] });
    expect(await getDuplicate(member, copy.id)).toBeNull();
  });

  it('ignores a deleted document', async () => {
    const copy = await uploadDocument(owner, { files: [file] });
    await requireSuccess(owner.delete(`/documents/${originalId}`));
    expect(await getDuplicate(owner, copy.id)).toBeNull();
  });
});

describe('POST /files/lookup', () => {
  it('returns the hash of a file in the folder', async () => {
    expect(await lookUpFile(owner, owner.folderIds.AP)).toEqual([computeSha256(file)]);
  });

  it('returns the hash of a file in the Filing Basket', async () => {
    await uploadDocument(owner, { files: [file] });
    expect(await lookUpFile(owner, null)).toEqual([computeSha256(file)]);
  });

  it('ignores a file in another folder', async () => {
    expect(await lookUpFile(owner, owner.folderIds.AR)).toEqual([]);
  });

  it('ignores a hidden document', async () => {
    const member = await addMember(server, owner);
    await setLock(server, 'document', originalId, [owner]);
    expect(await lookUpFile(member, owner.folderIds.AP)).toEqual([]);
  });

  it('ignores a document that holds only some pages of the file', async () => {
    await server.dependencies.database
      .update(pages)
      .set({ removedAt: new Date() })
      .where(and(eq(pages.documentId, originalId), eq(pages.index, 1)));
    expect(await lookUpFile(owner, owner.folderIds.AP)).toEqual([]);
  });
});
