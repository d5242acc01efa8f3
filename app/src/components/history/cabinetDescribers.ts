import type { AuditEvent } from '@drawerful/contract';
import type { EventDescribers, EventDescription } from './eventDescription';
import { describeNameChange, formatSubject } from './eventNames';

function describeCreation({ subjectType, after }: AuditEvent): EventDescription {
  return {
    icon: subjectType === 'folder' ? 'folder-plus' : 'file-cabinet',
    tone: 'success',
    phrase: `added the ${subjectType} “${after?.name}”`,
  };
}

function describeRename(event: AuditEvent): EventDescription {
  return {
    icon: 'pencil',
    tone: 'primary',
    phrase: `renamed a ${event.subjectType}`,
    details: describeNameChange(event),
  };
}

function describeDeletion(event: AuditEvent): EventDescription {
  return { icon: 'delete', tone: 'error', phrase: `deleted ${formatSubject(event)}` };
}

function describeRestore(event: AuditEvent): EventDescription {
  return {
    icon: 'restore',
    tone: 'success',
    phrase: `restored ${formatSubject(event)}`,
    details: describeNameChange(event),
  };
}

export const CABINET_DESCRIBERS = {
  create_drawer: describeCreation,
  rename_drawer: describeRename,
  delete_drawer: describeDeletion,
  restore_drawer: describeRestore,
  create_folder: describeCreation,
  rename_folder: describeRename,
  delete_folder: describeDeletion,
  restore_folder: describeRestore,
  change_folder_sensitivity: (event) => ({
    icon: 'shield-lock',
    tone: 'warning',
    phrase: event.after?.sensitive
      ? `marked ${formatSubject(event)} sensitive`
      : `removed the sensitive mark from ${formatSubject(event)}`,
  }),
} satisfies Partial<EventDescribers>;
