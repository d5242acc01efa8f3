// The only refusals that may depend on a hidden document. Each has a fixed body that cannot name it.
import { ERROR_DEFINITIONS, type ErrorCode } from '@drawerful/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  addMember,
  buildDocumentBody,
  createOwner,
  type MemberClient,
  setLock,
  uploadDocument,
} from '../helpers/cabinet';
import { getSharedServer } from '../helpers/sharedServer';

const server = await getSharedServer();
let excludedOwner: MemberClient;
let documentId: string;

beforeEach(async () => {
  const owner = await createOwner(server);
  excludedOwner = await addMember(server, owner, { role: 'owner' });
  documentId = (await uploadDocument(owner, { folderId: owner.folderIds.AP })).id;
  await setLock(server, 'document', documentId, [owner]);
});

function getDefaultErrorBody(code: ErrorCode) {
  return { code, message: ERROR_DEFINITIONS[code].message };
}

it("refuses to delete a hidden document's folder without naming the document", async () => {
  const { body } = await excludedOwner.delete(`/folders/${excludedOwner.folderIds.AP}`);
  expect(body).toEqual(getDefaultErrorBody('not_empty'));
});

it("refuses to delete a hidden document's drawer without naming the document", async () => {
  const { body } = await excludedOwner.delete(`/drawers/${excludedOwner.drawerId}`);
  expect(body).toEqual(getDefaultErrorBody('not_empty'));
});

it('refuses a lock that would hide a document from every owner without naming it', async () => {
  const path = `/folders/${excludedOwner.folderIds.AP}/lock`;
  const { body } = await excludedOwner.put(path, { lockedTo: [excludedOwner.memberId] });
  expect(body).toEqual(getDefaultErrorBody('no_owner_access'));
});

it("refuses to reuse a hidden document's id without naming the document", async () => {
  const { body } = await excludedOwner.post('/documents', buildDocumentBody({ id: documentId }));
  expect(body).toEqual(getDefaultErrorBody('document_id_conflict'));
});
