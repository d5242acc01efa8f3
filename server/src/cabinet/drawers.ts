import { randomUUID } from 'node:crypto';
import { DEFAULT_FOLDER_NAMES, type Drawer, SENSITIVE_FOLDER_NAMES } from '@drawerful/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDrawer } from '../access/loaders';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { acquireCabinetMutex, assertFoldersEmpty, assertNameAvailable } from './constraints';
import { listVisibleDrawerRows, listVisibleFolders, serializeDrawer } from './queries';
import { type DrawerRow, drawers, folders } from './tables';

/** Appends a drawer to the actor's cabinet and audits it. */
export async function insertDrawerWithDefaultFolders(
  transaction: Transaction,
  actor: Pick<Actor, 'id' | 'businessId'>,
  name: string,
  now: Date,
): Promise<DrawerRow> {
  const { businessId } = actor;
  // Deleted drawers keep their rows, so the row count is an unused sort order.
  const sortOrder = await transaction.$count(drawers, eq(drawers.businessId, businessId));
  const drawer = { id: randomUUID(), businessId, name, sortOrder, lockedTo: null, deletedAt: null };
  await transaction.insert(drawers).values(drawer);
  await transaction.insert(folders).values(
    DEFAULT_FOLDER_NAMES.map((defaultName) => ({
      drawerId: drawer.id,
      name: defaultName,
      defaultName,
      sensitive: SENSITIVE_FOLDER_NAMES.includes(defaultName),
    })),
  );
  await recordAuditEvent(transaction, {
    actor,
    action: 'create_drawer',
    subjectType: 'drawer',
    subjectId: drawer.id,
    after: { name },
    at: now,
  });
  return drawer;
}

export function createDrawer(
  { database, clock }: Dependencies,
  actor: Actor,
  name: string,
): Promise<Drawer> {
  return database.transaction(async (transaction) => {
    await acquireCabinetMutex(transaction, actor.businessId);
    assertNameAvailable(name, await listVisibleDrawerRows(transaction, actor));
    const drawer = await insertDrawerWithDefaultFolders(transaction, actor, name, clock.now());
    return serializeDrawer(drawer, []);
  });
}

export function renameDrawer(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
  name: string,
): Promise<Drawer> {
  return database.transaction(async (transaction) => {
    await acquireCabinetMutex(transaction, actor.businessId);
    const drawer = await loadVisibleDrawer(transaction, actor, id);
    if (name !== drawer.name) {
      const visibleDrawers = await listVisibleDrawerRows(transaction, actor);
      const siblings = visibleDrawers.filter((row) => row.id !== id);
      assertNameAvailable(name, siblings);
      await transaction.update(drawers).set({ name }).where(eq(drawers.id, id));
      await recordAuditEvent(transaction, {
        actor,
        action: 'rename_drawer',
        subjectType: 'drawer',
        subjectId: id,
        before: { name: drawer.name },
        after: { name },
        at: clock.now(),
      });
    }
    return serializeDrawer({ ...drawer, name }, await listVisibleFolders(transaction, actor, id));
  });
}

/** Soft-deletes an empty drawer and its folders, all with the same `deletedAt`. */
export function deleteDrawer(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await acquireCabinetMutex(transaction, actor.businessId);
    await loadVisibleDrawer(transaction, actor, id);
    const isFolderOfDrawer = and(eq(folders.drawerId, id), isNull(folders.deletedAt));
    const folderRows = await transaction
      .select({ id: folders.id })
      .from(folders)
      .where(isFolderOfDrawer)
      .for('no key update');
    const folderIds = folderRows.map((folder) => folder.id);
    await assertFoldersEmpty(transaction, actor.businessId, folderIds);

    const deletedAt = clock.now();
    await transaction.update(folders).set({ deletedAt }).where(isFolderOfDrawer);
    await transaction.update(drawers).set({ deletedAt }).where(eq(drawers.id, id));
    await recordAuditEvent(transaction, {
      actor,
      action: 'delete_drawer',
      subjectType: 'drawer',
      subjectId: id,
      at: deletedAt,
    });
  });
}
