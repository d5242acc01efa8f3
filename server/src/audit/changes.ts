import type { AuditAction } from '@drawerful/contract';
import type { ChangedFields } from './tables';

/** The fields whose changes are audited together, under one action. */
export interface ChangeKind<Row> {
  action: AuditAction;
  fields: (keyof Row & string)[];
}

export interface Change {
  action: AuditAction;
  before: ChangedFields;
  after: ChangedFields;
}

function pickFields<Row>(row: Row, fields: (keyof Row & string)[]): ChangedFields {
  return Object.fromEntries(fields.map((field) => [field, row[field]]));
}

/** Returns one change per kind whose primitive fields differ, holding only the differing fields. */
export function listChanges<Row>(kinds: ChangeKind<Row>[], before: Row, after: Row): Change[] {
  return kinds.flatMap(({ action, fields }) => {
    const changedFields = fields.filter((field) => before[field] !== after[field]);
    if (changedFields.length === 0) return [];
    return {
      action,
      before: pickFields(before, changedFields),
      after: pickFields(after, changedFields),
    };
  });
}
