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
 * Converts `events`, newest first, to list entries. One person's views are folded together while
 * no other kind of event and no day boundary in `timeZone` lies between them.
 */
export function buildHistoryEntries(events: AuditEvent[], timeZone: string): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  const viewEntriesByActorId = new Map<string | null, HistoryEntry>();

  for (const event of events) {
    const calendarDate = toCalendarDate(event.at, timeZone);
    const isFirstOfDay = entries.at(-1)?.calendarDate !== calendarDate;
    if (isFirstOfDay || event.action !== 'view') viewEntriesByActorId.clear();

    const viewEntry = viewEntriesByActorId.get(event.actorId);
    if (viewEntry) {
      viewEntry.eventCount += 1;
      continue;
    }
    const entry = { id: event.id, event, eventCount: 1, calendarDate, isFirstOfDay };
    entries.push(entry);
    if (event.action === 'view') viewEntriesByActorId.set(event.actorId, entry);
  }
  return entries;
}
