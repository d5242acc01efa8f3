import type { AccessCondition, LockableType, MemberVisibility } from '@drawerful/contract';
import { type SQL, sql } from 'drizzle-orm';
import { drawers, folders } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import { documents } from '../documents/tables';
import { listActors } from '../team/queries';
import type { Actor } from './actor';
import {
  buildDocumentConditions,
  buildDrawerConditions,
  buildFolderConditions,
  type DocumentVisibilityColumns,
} from './conditions';
import { type ItemReference, LOCKABLE_TABLES } from './items';

/** FROM clauses that join an item to its folder and drawer. */
const PATH_RELATIONS: Record<LockableType, SQL> = {
  drawer: sql`${drawers}`,
  folder: sql`${folders} join ${drawers} on ${drawers.id} = ${folders.drawerId}`,
  document: sql`${documents}
    left join ${folders} on ${folders.id} = ${documents.folderId}
    left join ${drawers} on ${drawers.id} = ${folders.drawerId}`,
};

/** Returns a `text[]` expression: the names of the `conditions` that are false. */
function selectFailedNames(conditions: Partial<Record<AccessCondition, SQL>>): SQL {
  const names = Object.entries(conditions).map(
    ([name, condition]) => sql`case when not ${condition} then ${name} end`,
  );
  return sql`array_remove(array[${sql.join(names, sql`, `)}], null)`;
}

function selectFailedConditions(
  member: Actor,
  type: LockableType,
  columns: DocumentVisibilityColumns,
): SQL {
  const drawerFailures = selectFailedNames(buildDrawerConditions(member));
  if (type === 'drawer') return drawerFailures;
  const folderFailures = sql`${drawerFailures} || ${selectFailedNames(buildFolderConditions(member))}`;
  if (type === 'folder') return folderFailures;
  return sql`(case when ${documents.folderId} is null then '{}' else ${folderFailures} end)
    || ${selectFailedNames(buildDocumentConditions(member, columns))}`;
}

/**
 * Evaluates the conditions of the visibility predicate for every member of the business, on an item
 * that the caller has already authorized.
 */
export async function listMemberVisibility(
  executor: QueryExecutor,
  businessId: string,
  { type, id }: ItemReference,
  getDocumentColumns: (member: Actor) => DocumentVisibilityColumns = () => documents,
): Promise<MemberVisibility[]> {
  const members = await listActors(executor, businessId);
  const memberRows = members.map(
    (member, index) => sql`(${index}::int, ${member.id}, ${member.displayName}, ${member.email},
      ${member.role}, ${selectFailedConditions(member, type, getDocumentColumns(member))})`,
  );
  const { rows } = await executor.execute<MemberVisibility>(sql`
    select member.id, member."displayName", member.email, member.role, member."failedConditions"
    from ${PATH_RELATIONS[type]},
      lateral (values ${sql.join(memberRows, sql`, `)})
        as member (index, id, "displayName", email, role, "failedConditions")
    where ${LOCKABLE_TABLES[type].id} = ${id}
    order by member.index`);
  return rows;
}
