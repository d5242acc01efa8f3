import {
  addMember,
  createDocument,
  createOwner,
  type MemberClient,
  setLock,
  setMemberAccess,
  updateDocumentRow,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

const VISIBLE = { status: 200, isListed: true, documentCount: 1 };
const HIDDEN = { status: 403, isListed: false, documentCount: 0 };

/** Reports how the business's only document appears in a fetch, its list and the counts. */
async function getVisibility(
  client: MemberClient,
  { id, folderId }: { id: string; folderId: string | null },
) {
  const { status } = await client.get(`/documents/${id}`);
  const { body: list } = await client.get(folderId ? `/folders/${folderId}/documents` : '/basket');
  const { body: cabinet } = await client.get('/cabinet');
  const documentCount = cabinet.basketCount + (cabinet.drawers[0]?.documentCount ?? 0);
  return { status, isListed: list.items?.[0]?.id === id, documentCount };
}

describe('a filed document', () => {
  it('is visible to a member with the whole cabinet', async () => {
    const member = await addMember(server, owner);
    const document = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    expect(await getVisibility(member, document)).toEqual(VISIBLE);
  });

  it('is visible when its drawer and folder are allowed', async () => {
    const member = await addMember(server, owner, {
      allowedDrawerIds: [owner.drawerId],
      allowedFolderIds: [owner.folderIds.AP],
    });
    const document = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    expect(await getVisibility(member, document)).toEqual(VISIBLE);
  });

  it('is hidden when its folder is allowed but its drawer is not', async () => {
    const member = await addMember(server, owner, {
      allowedDrawerIds: [],
      allowedFolderIds: [owner.folderIds.AP],
    });
    const document = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    expect(await getVisibility(member, document)).toEqual(HIDDEN);
  });

  it('is hidden from its creator once its folder is not allowed', async () => {
    const member = await addMember(server, owner);
    const document = await uploadDocument(member, { folderId: owner.folderIds.AP });
    await setMemberAccess(server, member, { allowedFolderIds: [owner.folderIds.AR] });
    expect(await getVisibility(member, document)).toEqual(HIDDEN);
  });

  it('is hidden without sensitive access when marked sensitive, even from its creator', async () => {
    const member = await addMember(server, owner);
    const document = await uploadDocument(member, {
      folderId: owner.folderIds.AP,
      sensitive: true,
    });
    expect(await getVisibility(member, document)).toEqual(HIDDEN);
    expect(await getVisibility(owner, document)).toEqual(VISIBLE);
  });

  it('is visible in a sensitive folder with sensitive access', async () => {
    const member = await addMember(server, owner, { sensitiveAccess: true });
    const document = await uploadDocument(owner, { folderId: owner.folderIds.HR });
    expect(await getVisibility(member, document)).toEqual(VISIBLE);
  });

  it('is visible to an owner without sensitive access or allowed drawers', async () => {
    const document = await uploadDocument(owner, { folderId: owner.folderIds.HR });
    await setMemberAccess(server, owner, {
      sensitiveAccess: false,
      allowedDrawerIds: [],
      allowedFolderIds: [],
    });
    expect(await getVisibility(owner, document)).toEqual(VISIBLE);
  });

  it('is visible only to its creator while uploading', async () => {
    const member = await addMember(server, owner);
    const document = await createDocument(member, { folderId: owner.folderIds.AP });
    expect(await getVisibility(member, document)).toEqual(VISIBLE);
    expect(await getVisibility(owner, document)).toEqual(HIDDEN);
  });

  it('is hidden from an owner once deleted', async () => {
    const document = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    await updateDocumentRow(server, document.id, { deletedAt: new Date() });
    expect(await getVisibility(owner, document)).toEqual(HIDDEN);
  });
});

describe.each(['drawer', 'folder', 'document'] as const)('a %s lock', (itemType) => {
  async function uploadLockedDocument(admittedMembers: MemberClient[], sensitive = false) {
    const document = await uploadDocument(owner, { folderId: owner.folderIds.AP, sensitive });
    const itemIds = { drawer: owner.drawerId, folder: owner.folderIds.AP, document: document.id };
    await setLock(server, itemType, itemIds[itemType], admittedMembers);
    return document;
  }

  it('admits a member that it names', async () => {
    const member = await addMember(server, owner);
    const document = await uploadLockedDocument([owner, member]);
    expect(await getVisibility(member, document)).toEqual(VISIBLE);
  });

  it.each(['member', 'owner'] as const)('excludes an unnamed %s', async (role) => {
    const colleague = await addMember(server, owner, { role });
    const document = await uploadLockedDocument([owner]);
    expect(await getVisibility(colleague, document)).toEqual(HIDDEN);
  });

  it('does not grant sensitive access', async () => {
    const member = await addMember(server, owner);
    const document = await uploadLockedDocument([owner, member], true);
    expect(await getVisibility(member, document)).toEqual(HIDDEN);
  });
});

describe('a Filing Basket entry', () => {
  it('is hidden from another member while held', async () => {
    const member = await addMember(server, owner);
    const document = await uploadDocument(owner);
    expect(await getVisibility(member, document)).toEqual(HIDDEN);
  });

  it('is visible with sensitive access while held', async () => {
    const member = await addMember(server, owner, { sensitiveAccess: true });
    const document = await uploadDocument(owner);
    expect(await getVisibility(member, document)).toEqual(VISIBLE);
  });

  it('is visible to another member once released', async () => {
    const member = await addMember(server, owner);
    const document = await uploadDocument(owner);
    await updateDocumentRow(server, document.id, { holdReason: null });
    expect(await getVisibility(member, document)).toEqual(VISIBLE);
  });

  it('is visible only to its creator and owners when marked sensitive', async () => {
    const creator = await addMember(server, owner, { allowedDrawerIds: [] });
    const colleague = await addMember(server, owner, { sensitiveAccess: true });
    const document = await uploadDocument(creator, { sensitive: true });
    expect(await getVisibility(creator, document)).toEqual(VISIBLE);
    expect(await getVisibility(owner, document)).toEqual(VISIBLE);
    expect(await getVisibility(colleague, document)).toEqual(HIDDEN);
  });

  it.each(['allowedDrawerIds', 'allowedFolderIds'])(
    'is hidden from another member who is limited by %s',
    async (field) => {
      const member = await addMember(server, owner, { sensitiveAccess: true, [field]: [] });
      const document = await uploadDocument(owner);
      expect(await getVisibility(member, document)).toEqual(HIDDEN);
    },
  );

  it('is hidden from its creator by its own lock', async () => {
    const creator = await addMember(server, owner);
    const document = await uploadDocument(creator);
    await setLock(server, 'document', document.id, [owner]);
    expect(await getVisibility(creator, document)).toEqual(HIDDEN);
  });
});
