// The visibility rule as plain functions. The fake API applies it, and the property test in
// test/access uses it as the oracle for the server's SQL, so it imports nothing from the server.
import type { DocumentSummary, Drawer, Folder, Member } from '@drawerful/contract';

export type MemberFields = Pick<
  Member,
  'id' | 'businessId' | 'role' | 'sensitiveAccess' | 'allowedDrawerIds' | 'allowedFolderIds'
>;
export type DrawerFields = Pick<Drawer, 'id' | 'businessId' | 'lockedTo'>;
export type FolderFields = Pick<Folder, 'id' | 'drawerId' | 'sensitive' | 'lockedTo'>;
export type DocumentFields = Pick<
  DocumentSummary,
  | 'id'
  | 'businessId'
  | 'folderId'
  | 'status'
  | 'sensitive'
  | 'holdReason'
  | 'lockedTo'
  | 'createdBy'
  | 'deletedAt'
> & {
  /** The assignees of the document's review items. */
  itemAssigneeIds?: string[] | null;
};

/** The records that `drawerId` and `folderId` refer to. */
export interface CabinetFields {
  drawers: readonly DrawerFields[];
  folders: readonly FolderFields[];
}

function getById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`The cabinet has no record with id=${id}`);
  return item;
}

/** A null list of ids sets no restriction. */
function isAllowedBy(ids: string[] | null, id: string): boolean {
  return ids === null || ids.includes(id);
}

function isOwner(member: MemberFields): boolean {
  return member.role === 'owner';
}

function hasSensitiveAccess(member: MemberFields): boolean {
  return isOwner(member) || member.sensitiveAccess;
}

function hasWholeCabinet(member: MemberFields): boolean {
  return member.allowedDrawerIds === null && member.allowedFolderIds === null;
}

export function canSeeDrawer(member: MemberFields, drawer: DrawerFields): boolean {
  return (
    drawer.businessId === member.businessId &&
    isAllowedBy(drawer.lockedTo, member.id) &&
    (isOwner(member) || isAllowedBy(member.allowedDrawerIds, drawer.id))
  );
}

export function canSeeFolder(
  member: MemberFields,
  folder: FolderFields,
  cabinet: CabinetFields,
): boolean {
  return (
    canSeeDrawer(member, getById(cabinet.drawers, folder.drawerId)) &&
    isAllowedBy(folder.lockedTo, member.id) &&
    (isOwner(member) || isAllowedBy(member.allowedFolderIds, folder.id)) &&
    (!folder.sensitive || hasSensitiveAccess(member))
  );
}

function canSeeBasketEntry(member: MemberFields, document: DocumentFields): boolean {
  if (isOwner(member) || document.createdBy === member.id) return true;
  if (document.sensitive) return false;
  if (!hasWholeCabinet(member) && !document.itemAssigneeIds?.includes(member.id)) return false;
  return document.holdReason === null || member.sensitiveAccess;
}

/** The rule for a document, whether or not it is deleted. */
function hasDocumentAccess(
  member: MemberFields,
  document: DocumentFields,
  cabinet: CabinetFields,
): boolean {
  if (document.businessId !== member.businessId) return false;
  if (!isAllowedBy(document.lockedTo, member.id)) return false;

  const folder = document.folderId === null ? null : getById(cabinet.folders, document.folderId);
  if (folder && !canSeeFolder(member, folder, cabinet)) return false;

  if (document.status === 'uploading') return document.createdBy === member.id;
  if (folder === null) return canSeeBasketEntry(member, document);
  return !document.sensitive || hasSensitiveAccess(member);
}

export function canSeeDocument(
  member: MemberFields,
  document: DocumentFields,
  cabinet: CabinetFields,
): boolean {
  return document.deletedAt === null && hasDocumentAccess(member, document, cabinet);
}

/** A deleted document that is still "uploading" is a canceled upload, which the Trash omits. */
export function canSeeInTrash(
  member: MemberFields,
  document: DocumentFields,
  cabinet: CabinetFields,
): boolean {
  const isInTrash = document.deletedAt !== null && document.status !== 'uploading';
  return isInTrash && isOwner(member) && hasDocumentAccess(member, document, cabinet);
}
