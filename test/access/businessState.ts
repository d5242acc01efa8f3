import { drawers, folders } from '@drawerful/server/src/cabinet/tables';
import { documents } from '@drawerful/server/src/documents/tables';
import { listActors } from '@drawerful/server/src/team/queries';
import { eq, inArray } from 'drizzle-orm';
import {
  canSeeDocument,
  canSeeDrawer,
  canSeeFolder,
  canSeeInTrash,
  type MemberFields,
} from '../fakeApi/visibility';
import type { TestServer } from '../helpers/server';

export function getSortedIds(items: { id: string }[]) {
  return items.map((item) => item.id).sort();
}

/** Reads every record of a business from the database, without a visibility filter. */
export async function loadBusinessState(server: TestServer, businessId: string) {
  const { database } = server.dependencies;
  const drawerRows = await database
    .select()
    .from(drawers)
    .where(eq(drawers.businessId, businessId))
    .orderBy(drawers.id);
  const folderRows = await database
    .select()
    .from(folders)
    .where(inArray(folders.drawerId, getSortedIds(drawerRows)))
    .orderBy(folders.id);
  const documentRows = await database
    .select()
    .from(documents)
    .where(eq(documents.businessId, businessId))
    .orderBy(documents.id);
  return {
    members: await listActors(database, businessId),
    drawers: drawerRows,
    folders: folderRows,
    documents: documentRows.map((row) => ({
      ...row,
      deletedAt: row.deletedAt?.toISOString() ?? null,
    })),
  };
}

export type BusinessState = Awaited<ReturnType<typeof loadBusinessState>>;

/** Returns the ids that `member` may see according to the plain-function rule. */
export function computeExpectedIds(member: MemberFields, state: BusinessState) {
  return {
    drawers: getSortedIds(state.drawers.filter((item) => canSeeDrawer(member, item))),
    folders: getSortedIds(state.folders.filter((item) => canSeeFolder(member, item, state))),
    documents: getSortedIds(state.documents.filter((item) => canSeeDocument(member, item, state))),
    trash: getSortedIds(state.documents.filter((item) => canSeeInTrash(member, item, state))),
  };
}

/** Lists the documents that no owner would see once their upload finished or they were restored. */
export function listUnreachableDocuments(state: BusinessState) {
  const owners = state.members.filter((member) => member.role === 'owner');
  return state.documents.filter((document) => {
    const finishedDocument = { ...document, status: 'filed', deletedAt: null } as const;
    return !owners.some((owner) => canSeeDocument(owner, finishedDocument, state));
  });
}
