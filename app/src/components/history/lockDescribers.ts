import type { AuditEvent } from '@drawerful/contract';
import type { EventDescribers } from './eventDescription';
import { formatSubject, getMemberName } from './eventNames';

function formatLockSubject(event: AuditEvent, documentLabel = 'it'): string {
  return event.subjectType === 'document' ? documentLabel : formatSubject(event);
}

function describeMembers(event: AuditEvent, prefix: string, memberIds: unknown): string[] {
  if (!Array.isArray(memberIds) || memberIds.length === 0) return [];
  const names = memberIds.map((id) => getMemberName(event, id));
  names.sort((left, right) => left.localeCompare(right));
  return [`${prefix} ${names.join(', ')}`];
}

function describeLockChange(event: AuditEvent): string[] {
  return [
    ...describeMembers(event, 'Only for', event.after?.lockedTo),
    ...describeMembers(event, 'Was locked to', event.before?.lockedTo),
  ];
}

export const LOCK_DESCRIBERS = {
  lock: (event, documentLabel) => {
    const subject = formatLockSubject(event, documentLabel);
    return {
      icon: 'lock',
      tone: 'warning',
      phrase: event.before?.lockedTo ? `changed the lock on ${subject}` : `locked ${subject}`,
      details: describeLockChange(event),
    };
  },
  unlock: (event, documentLabel) => ({
    icon: 'lock-open-variant',
    tone: 'warning',
    phrase: `unlocked ${formatLockSubject(event, documentLabel)}`,
    details: describeLockChange(event),
  }),
} satisfies Partial<EventDescribers>;
