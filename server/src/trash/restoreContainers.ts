import { MAX_NAME_LENGTH } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { recordAuditEvent } from '../audit/recordEvent';
import { listVisibleDrawerRows, listVisibleFolderRows } from '../cabinet/queries';
import { type DrawerRow, drawers, type FolderRow, folders } from '../cabinet/tables';
import type { Transaction } from '../db/types';

/** Returns `name`, with a suffix such as " (2)" if a sibling has taken it, ignoring case. */
function findAvailableName(name: string, visibleSiblings: { name: string }[]): string {
  const takenNames = new Set(visibleSiblings.map((sibling) => sibling.name.toLowerCase()));
  let candidate = name;
  for (let copyNumber = 2; takenNames.has(candidate.toLowerCase()); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
  }
  return candidate;
}

async function restoreDrawer(
  transaction: Transaction,
  actor: Actor,
  drawer: DrawerRow,
  now: Date,
): Promise<void> {
  const name = findAvailableName(drawer.name, await listVisibleDrawerRows(transaction, actor));
  await transaction.update(drawers).set({ name, deletedAt: null }).where(eq(drawers.id, drawer.id));
  await recordAuditEvent(transaction, {
    actor,
    action: 'restore_drawer',
    subjectType: 'drawer',
    subjectId: drawer.id,
    before: { name: drawer.name },
    after: { name },
    at: now,
  });
}

async function restoreFolder(
  transaction: Transaction,
  actor: Actor,
  folder: FolderRow,
  now: Date,
): Promise<void> {
  const siblings = await listVisibleFolderRows(transaction, actor, folder.drawerId);
  const name = findAvailableName(folder.name, siblings);
  await transaction.update(folders).set({ name, deletedAt: null }).where(eq(folders.id, folder.id));
  await recordAuditEvent(transaction, {
    actor,
    action: 'restore_folder',
    subjectType: 'folder',
    subjectId: folder.id,
    before: { name: folder.name },
    after: { name },
    at: now,
  });
}

/**
 * Restores the folder `folderId` and its drawer where they are deleted, with their locks unchanged.
 * The caller must hold the cabinet mutex.
 */
export async function restoreContainers(
  transaction: Transaction,
  actor: Actor,
  folderId: string,
  now: Date,
): Promise<void> {
  const [path] = await transaction
    .select({ folder: folders, drawer: drawers })
    .from(folders)
    .innerJoin(drawers, eq(drawers.id, folders.drawerId))
    .where(eq(folders.id, folderId));
  if (path?.drawer.deletedAt) await restoreDrawer(transaction, actor, path.drawer, now);
  if (path?.folder.deletedAt) await restoreFolder(transaction, actor, path.folder, now);
}
