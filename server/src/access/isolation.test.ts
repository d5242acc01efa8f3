import { randomUUID } from 'node:crypto';
import {
  buildDocumentBody,
  createOwner,
  listNames,
  type MemberClient,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

const ROUTES = [
  ['PATCH', '/drawers/:drawer'],
  ['DELETE', '/drawers/:drawer'],
  ['GET', '/drawers/:drawer/folders'],
  ['POST', '/drawers/:drawer/folders'],
  ['PATCH', '/folders/:folder'],
  ['DELETE', '/folders/:folder'],
  ['GET', '/folders/:folder/documents'],
  ['GET', '/documents/:document'],
  ['PATCH', '/documents/:document'],
  ['GET', '/documents/:document/history'],
  ['GET', '/documents/:document/pages/0'],
  ['GET', '/documents/:document/pdf'],
];

it.each(ROUTES)(
  '%s %s answers foreign, unknown and malformed ids identically',
  async (method, template) => {
    const otherOwner = await createOwner(server);
    const document = await uploadDocument(otherOwner, { folderId: otherOwner.folderIds.AP });
    const foreignPath = template
      .replace(':drawer', otherOwner.drawerId)
      .replace(':folder', otherOwner.folderIds.AP)
      .replace(':document', document.id);
    const unknownPath = template.replace(/:\w+/, randomUUID());
    const malformedPath = template.replace(/:\w+/, 'not-an-id');
    const requestBody = ['POST', 'PATCH'].includes(method) ? { name: 'Changed' } : undefined;

    for (const path of [foreignPath, unknownPath, malformedPath]) {
      const { status, body } = await owner.sendRequest(method, path, requestBody);
      expect({ status, body }).toEqual({
        status: 403,
        body: { code: 'forbidden', message: "This item isn't available." },
      });
    }
  },
);

it("leaves the cabinet and the basket unchanged by another business's documents", async () => {
  const { body: expectedCabinet } = await owner.get('/cabinet');
  const otherOwner = await createOwner(server);
  await uploadDocument(otherOwner, { folderId: otherOwner.folderIds.AP });
  await uploadDocument(otherOwner, { folderId: null });

  expect((await owner.get('/cabinet')).body).toEqual(expectedCabinet);
  expect(await listNames(owner, '/basket')).toEqual([]);
});

it("refuses to create a document in another business's folder", async () => {
  const otherOwner = await createOwner(server);
  const { body } = await owner.post(
    '/documents',
    buildDocumentBody({ folderId: otherOwner.folderIds.AP }),
  );
  expect(body.code).toBe('forbidden');
});

it("refuses to move a document to another business's folder", async () => {
  const otherOwner = await createOwner(server);
  const { id } = await uploadDocument(owner);
  const { body } = await owner.patch(`/documents/${id}`, { folderId: otherOwner.folderIds.AP });
  expect(body.code).toBe('forbidden');
});
