import { randomUUID } from 'node:crypto';
import { type Folder, type FolderBody, isAlwaysSensitive } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDrawer, loadVisibleFolder } from '../access/loaders';
import { type ChangeKind, listChanges } from '../audit/changes';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Dependencies } from '../dependencies';
import { countVisibleDocuments } from '../documents/counts';
import { markFolderDocumentsSensitive } from '../documents/sensitivity';
import { ApiError } from '../http/apiError';
import { reassignInaccessibleItems } from '../review/reassignment';
import { lockBusinessAccess } from '../team/accessLock';
import { acquireCabinetMutex, assertFoldersEmpty, assertNameAvailable } from './constraints';
import { listVisibleFolderRows, listVisibleFolders, serializeFolder } from './queries';
import { type FolderRow, folders } from './tables';

const FOLDER_CHANGE_KINDS: ChangeKind<FolderRow>[] = [
  { action: 'rename_folder', fields: ['name'] },
  { action: 'change_folder_sensitivity', fields: ['sensitive'] },
];

export async function listDrawerFolders(
  { database }: Dependencies,
  actor: Actor,
  drawerId: string,
): Promise<Folder[]> {
  await loadVisibleDrawer(database, actor, drawerId);
  return listVisibleFolders(database, actor, drawerId);
}

export function createFolder(
  { database, clock }: Dependencies,
  actor: Actor,
  drawerId: string,
  { name, sensitive = false }: FolderBody,
): Promise<Folder> {
  return database.transaction(async (transaction) => {
    await acquireCabinetMutex(transaction, actor.businessId);
    await loadVisibleDrawer(transaction, actor, drawerId);
    assertNameAvailable(name, await listVisibleFolderRows(transaction, actor, drawerId));

    const folder: FolderRow = {
      id: randomUUID(),
      drawerId,
      name,
      sensitive,
      defaultName: null,
      lockedTo: null,
      deletedAt: null,
    };
    await transaction.insert(folders).values(folder);
    await recordAuditEvent(transaction, {
      actor,
      action: 'create_folder',
      subjectType: 'folder',
      subjectId: folder.id,
      after: { name, sensitive },
      at: clock.now(),
    });
    return serializeFolder(folder);
  });
}

export function updateFolder(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
  body: Partial<FolderBody>,
): Promise<Folder> {
  return database.transaction(async (transaction) => {
    if (body.sensitive) await lockBusinessAccess(transaction, actor.businessId, 'shared');
    await acquireCabinetMutex(transaction, actor.businessId);
    const current = await loadVisibleFolder(transaction, actor, id, { forUpdate: true });
    const { name = current.name, sensitive = current.sensitive } = body;
    if (!sensitive && isAlwaysSensitive(current)) throw new ApiError('always_sensitive');
    if (name !== current.name) {
      const visibleFolders = await listVisibleFolderRows(transaction, actor, current.drawerId);
      const siblings = visibleFolders.filter((row) => row.id !== id);
      assertNameAvailable(name, siblings);
    }

    const now = clock.now();
    const updated = { ...current, name, sensitive };
    await transaction.update(folders).set({ name, sensitive }).where(eq(folders.id, id));
    for (const change of listChanges(FOLDER_CHANGE_KINDS, current, updated)) {
      await recordAuditEvent(transaction, {
        ...change,
        actor,
        subjectType: 'folder',
        subjectId: id,
        at: now,
      });
    }
    if (sensitive && !current.sensitive) {
      await markFolderDocumentsSensitive(transaction, actor, id, now);
      await reassignInaccessibleItems(transaction, { businessId: actor.businessId }, now);
    }

    const counts = await countVisibleDocuments(transaction, actor);
    return serializeFolder(updated, counts.get(id));
  });
}

/** Soft-deletes an empty folder. */
export function deleteFolder(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await acquireCabinetMutex(transaction, actor.businessId);
    await loadVisibleFolder(transaction, actor, id, { forUpdate: true });
    await assertFoldersEmpty(transaction, actor.businessId, [id]);

    const deletedAt = clock.now();
    await transaction.update(folders).set({ deletedAt }).where(eq(folders.id, id));
    await recordAuditEvent(transaction, {
      actor,
      action: 'delete_folder',
      subjectType: 'folder',
      subjectId: id,
      at: deletedAt,
    });
  });
}
