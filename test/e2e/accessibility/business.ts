import { randomUUID } from 'node:crypto';
import { addMember, createOwner, requireSuccess, uploadDocument } from '../../helpers/cabinet';
import { createPdf } from '../../helpers/files';
import { createInvite } from '../../helpers/invites';
import { putLock } from '../../helpers/locks';
import { assignReview } from '../../helpers/review';
import type { TestServer } from '../../helpers/server';

const MAX_NAME_LENGTH = 80;
const DAY_MS = 86_400_000;

export type AuditBusiness = Awaited<ReturnType<typeof createAuditBusiness>>;

/** Pads `prefix` to the maximum name length with a suffix that has no line-break opportunity. */
export function padName(prefix: string) {
  return `${prefix} `.padEnd(MAX_NAME_LENGTH, 'Northwest_Wholesale_');
}

/** Creates a business that has content on every screen, with names of the maximum length. */
export async function createAuditBusiness(server: TestServer) {
  const formatFutureDate = (dayCount: number) =>
    new Date(server.clock.now().getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
  const owner = await createOwner(server, {
    businessName: padName('Freight'),
    displayName: padName('Maya'),
  });
  // While aiConsent is "unset", the consent sheet covers every basket entry.
  await requireSuccess(owner.patch('/me', { aiConsent: 'off' }));
  const member = await addMember(server, owner, { displayName: padName('Rosa') });
  const sendInOnlyMember = await addMember(server, owner, { allowedDrawerIds: [] });
  // The lock excludes this member, so a move out of `folder` needs a confirmation.
  await addMember(server, owner, { displayName: padName('Tom') });
  const invite = await createInvite(owner, `invitee.${randomUUID()}@example.com`);
  const drawer = await requireSuccess(owner.post('/drawers', { name: padName('Depot') }));
  const createFolder = (name: string) =>
    requireSuccess(owner.post(`/drawers/${drawer.id}/folders`, { name: padName(name) }));
  const folder = await createFolder('Suppliers');
  await createFolder('Unused');
  await requireSuccess(putLock(owner, 'folder', folder.id, [owner, member]));

  const bill = await uploadDocument(owner, {
    name: padName('Invoice'),
    folderId: folder.id,
    dueDate: formatFutureDate(1),
    expiryDate: formatFutureDate(45),
    files: [await createPdf({ pageTexts: ['Page 1', 'Page 2', 'Page 3'] })],
  });
  await assignReview(owner, bill.id, member, { note: padName('Check') });
  await uploadDocument(owner, { name: padName('Receipt'), folderId: folder.id });
  const protectedDocument = await uploadDocument(owner, {
    name: padName('Statement'),
    folderId: owner.folderIds.HR,
    files: [await createPdf({ userPassword: 'secret' })],
  });
  const basketEntry = await uploadDocument(owner, { name: padName('Letter') });
  const deletedDocument = await uploadDocument(owner, { name: padName('Draft') });
  await requireSuccess(owner.delete(`/documents/${deletedDocument.id}`));

  return {
    owner,
    member,
    sendInOnlyMember,
    invite,
    drawer,
    folder,
    bill,
    protectedDocument,
    basketEntry,
  };
}
