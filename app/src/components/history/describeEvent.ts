import type { AuditAction, AuditEvent } from '@drawerful/contract';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { formatCalendarDate } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { DATE_FIELDS } from '../viewer/dateFields';

export interface EventDescription {
  icon: IconName;
  tone: Tone;
  /** Completes a sentence that starts with the actor's name. */
  phrase: string;
  details?: string[];
}

function getFolderName(event: AuditEvent, folderId: unknown): string {
  if (typeof folderId !== 'string') return 'the Filing Basket';
  return event.namesById[folderId] ?? 'another folder';
}

function getMemberName(event: AuditEvent, memberId: string): string {
  return event.namesById[memberId] ?? 'A former member';
}

export function getActorName(event: AuditEvent): string {
  return event.actorId === null ? 'Drawerful' : getMemberName(event, event.actorId);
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

function describeLock(event: AuditEvent): string[] {
  const memberIds = event.after?.lockedTo;
  if (!Array.isArray(memberIds)) return [];
  return [`Only for ${memberIds.map((id) => getMemberName(event, id)).join(', ')}`];
}

const DESCRIBERS: Partial<Record<AuditAction, (event: AuditEvent) => EventDescription>> = {
  create: (event) => ({
    icon: 'file-document',
    tone: 'success',
    phrase: event.after?.source === 'scan' ? 'scanned this paper' : 'added this paper',
    details: [`As “${event.after?.name}” in ${getFolderName(event, event.after?.folderId)}`],
  }),
  rename: ({ before, after }) => ({
    icon: 'pencil',
    tone: 'primary',
    phrase: 'renamed it',
    details: [`From “${before?.name}” to “${after?.name}”`],
  }),
  move: (event) => {
    const oldFolderName = getFolderName(event, event.before?.folderId);
    const newFolderName = getFolderName(event, event.after?.folderId);
    return {
      icon: 'folder-move',
      tone: 'info',
      phrase: event.before?.folderId === null ? 'filed it' : 'moved it',
      details: [`From ${oldFolderName} to ${newFolderName}`],
    };
  },
  add_page: ({ before, after }) => ({
    icon: 'file-plus',
    tone: 'success',
    phrase: `added ${formatCount(Number(after?.pageCount) - Number(before?.pageCount), 'page')}`,
  }),
  change_dates: (event) => {
    const details = describeDateChanges(event);
    const phrase = details.length === 1 ? 'changed a date' : 'changed the dates';
    return { icon: 'calendar', tone: 'purple', phrase, details };
  },
  change_sensitivity: ({ after }) => ({
    icon: 'shield-lock',
    tone: 'warning',
    phrase: after?.sensitive ? 'marked it sensitive' : 'removed the sensitive mark',
  }),
  lock: (event) => ({
    icon: 'lock',
    tone: 'warning',
    phrase: 'locked it',
    details: describeLock(event),
  }),
  unlock: () => ({ icon: 'lock-open-variant', tone: 'warning', phrase: 'unlocked it' }),
  delete: () => ({ icon: 'delete', tone: 'error', phrase: 'deleted it' }),
  restore: () => ({ icon: 'restore', tone: 'success', phrase: 'restored it' }),
  share: () => ({ icon: 'share-variant', tone: 'teal', phrase: 'shared or downloaded it' }),
  view: () => ({ icon: 'eye', tone: 'neutral', phrase: 'viewed it' }),
};

/** An installed app can be older than its server, so an unknown `event.action` is not an error. */
export function describeEvent(event: AuditEvent): EventDescription {
  return (
    DESCRIBERS[event.action]?.(event) ?? { icon: 'history', tone: 'neutral', phrase: 'changed it' }
  );
}
