import type { AuditEvent } from '@drawerful/contract';
import { toCalendarDate } from '../../utils/dates';

export interface HistoryEntry {
  id: string;
  /** The newest of the folded events. */
  event: AuditEvent;
  eventCount: number;
  calendarDate: string;
  isFirstOfDay: boolean;
}

/**
 * Converts `events`, newest first, to list entries. One person's views of one document are folded
 * while no other kind of event and no day boundary in `timeZone` lies between them.
 */
export function buildHistoryEntries(events: AuditEvent[], timeZone: string): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  const viewEntriesByKey = new Map<string, HistoryEntry>();

  for (const event of events) {
    const calendarDate = toCalendarDate(event.at, timeZone);
    const isFirstOfDay = entries.at(-1)?.calendarDate !== calendarDate;
    if (isFirstOfDay || event.action !== 'view') viewEntriesByKey.clear();

    const viewKey = `${event.actorId} ${event.documentId}`;
    const viewEntry = viewEntriesByKey.get(viewKey);
    if (viewEntry) {
      viewEntry.eventCount += 1;
      continue;
    }
    const entry = { id: event.id, event, eventCount: 1, calendarDate, isFirstOfDay };
    entries.push(entry);
    if (event.action === 'view') viewEntriesByKey.set(viewKey, entry);
  }
  return entries;
}
