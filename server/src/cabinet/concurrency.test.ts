import {
  buildDocumentBody,
  createDocument,
  createOwner,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { documents } from '../documents/tables';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

const ROUND_COUNT = 10;

async function createDrawerWithFolder(name: string) {
  const drawer = await requireSuccess(owner.post('/drawers', { name }));
  const folder = await requireSuccess(owner.post(`/drawers/${drawer.id}/folders`, { name }));
  return { drawer, folder };
}

it.each(['folder', 'drawer'] as const)(
  'accepts exactly one of filing into a %s and deleting it',
  async (itemType) => {
    for (let round = 0; round < ROUND_COUNT; round++) {
      const items = await createDrawerWithFolder(`Round ${round}`);
      const [filing, deletion] = await Promise.all([
        owner.post('/documents', buildDocumentBody({ folderId: items.folder.id })),
        owner.delete(`/${itemType}s/${items[itemType].id}`),
      ]);
      expect([
        [200, 409],
        [403, 204],
      ]).toContainEqual([filing.status, deletion.status]);
    }
  },
);

it('marks a document that is filed while its folder becomes sensitive', async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    const { folder } = await createDrawerWithFolder(`Round ${round}`);
    const [document] = await Promise.all([
      createDocument(owner, { folderId: folder.id }),
      owner.patch(`/folders/${folder.id}`, { sensitive: true }),
    ]);
    expect((await owner.get(`/documents/${document.id}`)).body.sensitive).toBe(true);
  }
});

it('creates one folder from two concurrent requests with the same name', async () => {
  const path = `/drawers/${owner.drawerId}/folders`;
  const responses = await Promise.all([
    owner.post(path, { name: 'Jobs' }),
    owner.post(path, { name: 'Jobs' }),
  ]);
  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('keeps counts exact through concurrent uploads and opposite moves', async () => {
  const { AP, AR } = owner.folderIds;
  async function uploadAndMove(sourceFolderId: string, targetFolderId: string) {
    const { id } = await uploadDocument(owner, { folderId: sourceFolderId });
    for (const folderId of [targetFolderId, sourceFolderId, targetFolderId]) {
      await requireSuccess(owner.patch(`/documents/${id}`, { folderId }));
    }
  }

  await Promise.all([
    ...Array.from({ length: 8 }, () => uploadAndMove(AP, AR)),
    ...Array.from({ length: 6 }, () => uploadAndMove(AR, AP)),
  ]);

  const { body: cabinet } = await owner.get('/cabinet');
  expect(cabinet.folders.slice(0, 2)).toMatchObject([
    { name: 'AP', documentCount: 6 },
    { name: 'AR', documentCount: 8 },
  ]);
});

it('completes a move while an opposite move is uncommitted', async () => {
  const { AP, AR } = owner.folderIds;
  const payable = await uploadDocument(owner, { folderId: AP });
  const receivable = await uploadDocument(owner, { folderId: AR });

  await server.dependencies.database.transaction(async (transaction) => {
    await transaction.update(documents).set({ folderId: AR }).where(eq(documents.id, payable.id));
    const { status } = await owner.patch(`/documents/${receivable.id}`, { folderId: AP });
    expect(status).toBe(200);
  });
});
