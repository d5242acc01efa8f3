import type { AuditEvent } from '@drawerful/contract';

export function getMemberName(event: AuditEvent, memberId: string): string {
  return event.namesById[memberId] ?? 'A former member';
}

export function getActorName(event: AuditEvent): string {
  return event.actorId === null ? 'Drawerful' : getMemberName(event, event.actorId);
}

/** Returns the subject as a noun phrase, such as "the folder “Bank”". */
export function formatSubject({ subjectType, subjectId, namesById }: AuditEvent): string {
  const quotedName = `“${namesById[subjectId]}”`;
  return subjectType === 'document' ? quotedName : `the ${subjectType} ${quotedName}`;
}

export function describeNameChange({ before, after }: AuditEvent): string[] {
  return before?.name === after?.name ? [] : [`From “${before?.name}” to “${after?.name}”`];
}
