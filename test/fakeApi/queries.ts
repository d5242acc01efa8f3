import type { Drawer, Folder, ListQuery, ListResponse } from '@drawerful/contract';
import { FakeApiError } from './route';
import type { Store, StoredDrawer, StoredFolder, StoredMember } from './store';
import { canSeeDocument, canSeeDrawer, canSeeFolder } from './visibility';

export function listMembers(store: Store) {
  return store.members.toSorted((left, right) => left.displayName.localeCompare(right.displayName));
}

export function listVisibleDrawers(store: Store, member: StoredMember) {
  return store.drawers.filter((drawer) => canSeeDrawer(member, drawer));
}

export function listVisibleFolders(store: Store, member: StoredMember) {
  return store.folders.filter((folder) => canSeeFolder(member, folder, store));
}

export function listVisibleDocuments(store: Store, member: StoredMember) {
  return store.documents.filter((document) => canSeeDocument(member, document, store));
}

/** A null `folderId` lists the Filing Basket. */
export function listFolderDocuments(store: Store, member: StoredMember, folderId: string | null) {
  return listVisibleDocuments(store, member).filter((document) => document.folderId === folderId);
}

/** The store has one drawer, so it holds every filed document. */
export function serializeDrawer(store: Store, member: StoredMember, drawer: StoredDrawer): Drawer {
  const documents = listVisibleDocuments(store, member).filter(({ folderId }) => folderId !== null);
  return { ...drawer, documentCount: documents.length };
}

export function serializeFolder(store: Store, member: StoredMember, folder: StoredFolder): Folder {
  return { ...folder, documentCount: listFolderDocuments(store, member, folder.id).length };
}

/** Returns the item with `id`, or throws `forbidden`. */
export function requireItem<Item extends { id: string }>(visibleItems: Item[], id: string): Item {
  const item = visibleItems.find((candidate) => candidate.id === id);
  if (!item) throw new FakeApiError('forbidden');
  return item;
}

/** The cursor is an index into `items`. */
export function paginateItems<Item>(items: Item[], query: ListQuery): ListResponse<Item> {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + query.limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
