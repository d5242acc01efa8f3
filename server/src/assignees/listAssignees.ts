import type { AssigneeList } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { listMemberVisibility } from '../access/memberVisibility';
import type { Dependencies } from '../dependencies';
import { buildAssigneeColumns } from '../review/assigneeAccess';

export async function listAssignees(
  { database }: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<AssigneeList> {
  const { id, folderId } = await loadVisibleDocument(database, actor, documentId);
  const members = await listMemberVisibility(
    database,
    actor.businessId,
    { type: 'document', id },
    buildAssigneeColumns,
  );
  return { isInBasket: folderId === null, members };
}
