import type { AuditEvent } from '@drawerful/contract';
import { formatCalendarDate } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { DATE_FIELDS } from '../viewer/dateFields';
import type { EventDescribers } from './eventDescription';
import { describeNameChange } from './eventNames';

function getFolderName(event: AuditEvent, folderId: unknown): string {
  if (typeof folderId !== 'string') return 'the Filing Basket';
  return event.namesById[folderId] ?? 'another folder';
}

/** Includes the original name only if the document has been renamed since. */
function describeOrigin(event: AuditEvent): string {
  const folderName = getFolderName(event, event.after?.folderId);
  if (event.after?.name === event.namesById[event.subjectId]) return `In ${folderName}`;
  return `As “${event.after?.name}” in ${folderName}`;
}

function describeDateChanges({ before, after }: AuditEvent): string[] {
  return DATE_FIELDS.flatMap(({ name, label }) => {
    const [oldDate, newDate] = [before?.[name], after?.[name]].map((date) =>
      typeof date === 'string' ? formatCalendarDate(date) : null,
    );
    if (oldDate === newDate) return [];
    if (oldDate === null) return `${label} set to ${newDate}`;
    if (newDate === null) return `${label} removed (was ${oldDate})`;
    return `${label} from ${oldDate} to ${newDate}`;
  });
}

export const DOCUMENT_DESCRIBERS = {
  create: (event, document = 'this paper') => ({
    icon: 'file-document',
    tone: 'success',
    phrase: event.after?.source === 'scan' ? `scanned ${document}` : `added ${document}`,
    details: [describeOrigin(event)],
  }),
  rename: (event, document = 'it') => ({
    icon: 'pencil',
    tone: 'primary',
    phrase: `renamed ${document}`,
    details: describeNameChange(event),
  }),
  move: (event, document = 'it') => {
    const oldFolderName = getFolderName(event, event.before?.folderId);
    const newFolderName = getFolderName(event, event.after?.folderId);
    return {
      icon: 'folder-move',
      tone: 'info',
      phrase: event.before?.folderId === null ? `filed ${document}` : `moved ${document}`,
      details: [`From ${oldFolderName} to ${newFolderName}`],
    };
  },
  add_page: ({ before, after }, document) => {
    const pages = formatCount(Number(after?.pageCount) - Number(before?.pageCount), 'page');
    const phrase = document ? `added ${pages} to ${document}` : `added ${pages}`;
    return { icon: 'file-plus', tone: 'success', phrase };
  },
  finish_upload: ({ after }, document = 'it') => ({
    icon: 'check-circle',
    tone: 'warning',
    phrase: `marked ${document} complete`,
    details: [`With the ${formatCount(Number(after?.pageCount), 'page')} that had arrived`],
  }),
  change_dates: (event, document) => {
    const details = describeDateChanges(event);
    const dates = details.length === 1 ? 'a date' : 'the dates';
    const phrase = document ? `changed ${dates} on ${document}` : `changed ${dates}`;
    return { icon: 'calendar', tone: 'purple', phrase, details };
  },
  change_sensitivity: ({ after }, document = 'it') => ({
    icon: 'shield-lock',
    tone: 'warning',
    phrase: after?.sensitive
      ? `marked ${document} sensitive`
      : `removed the sensitive mark from ${document}`,
  }),
  release_hold: (_event, document = 'it') => ({
    icon: 'inbox',
    tone: 'info',
    phrase: `released ${document} to the team`,
  }),
  delete: (_event, document = 'it') => ({
    icon: 'delete',
    tone: 'error',
    phrase: `deleted ${document}`,
  }),
  restore: (_event, document = 'it') => ({
    icon: 'restore',
    tone: 'success',
    phrase: `restored ${document}`,
  }),
  share: (_event, document = 'it') => ({
    icon: 'share-variant',
    tone: 'teal',
    phrase: `shared or downloaded ${document}`,
  }),
  send_page_to_ai: ({ subjectType }, document = 'this paper') => ({
    icon: 'creation',
    tone: 'purple',
    phrase: `asked for a suggestion for ${subjectType === 'document' ? document : 'a new scan'}`,
    details: ['Page 1 was sent to the AI service'],
  }),
  view: (_event, document = 'it') => ({
    icon: 'eye',
    tone: 'neutral',
    phrase: `viewed ${document}`,
  }),
} satisfies Partial<EventDescribers>;
