import type {
  Deadline,
  DocumentSummary,
  ListResponse,
  ReviewItem,
  ReviewReason,
} from '@drawerful/contract';

export type AgendaEntryKind = ReviewReason | 'paid' | 'overdue' | 'expired' | 'snoozed';

export interface AgendaEntry {
  id: string;
  kind: AgendaEntryKind;
  date: string;
  document: DocumentSummary;
  note: string | null;
}

/** One page of each source list. Both are sorted by `date`. */
export interface AgendaPage {
  deadlines: ListResponse<Deadline>;
  upcomingItems: ListResponse<ReviewItem>;
}

/** Inclusive calendar dates. */
export interface AgendaRange {
  from: string;
  to?: string;
}

function getDeadlineKind({ reason, date, document }: Deadline, today: string): AgendaEntryKind {
  if (reason === 'expiry') return date < today ? 'expired' : 'expiry';
  if (document.paid) return 'paid';
  return date < today ? 'overdue' : 'due';
}

function buildDeadlineEntry(deadline: Deadline, today: string): AgendaEntry {
  const { reason, date, document } = deadline;
  const kind = getDeadlineKind(deadline, today);
  return { id: `${document.id} ${reason}`, kind, date, document, note: null };
}

/** A due or expiry item duplicates its deadline, unless it is snoozed until after that date. */
function needsOwnEntry({ reason, remindOn, date }: ReviewItem): boolean {
  return reason === 'review' || remindOn > date;
}

function buildItemEntry({ id, remindOn, date, document, note }: ReviewItem): AgendaEntry {
  return remindOn > date
    ? { id, kind: 'snoozed', date: remindOn, document, note }
    : { id, kind: 'review', date, document, note };
}

/** Returns the last loaded date of `list`, or undefined if the list is fully loaded. */
function getLoadedUntil(list: ListResponse<{ date: string }> | undefined): string | undefined {
  return list?.nextCursor ? list.items.at(-1)?.date : undefined;
}

/** Returns the cursor of the next page of `list`, or null if that page lies outside `range`. */
export function getCursorInRange(
  list: ListResponse<{ date: string }>,
  { to }: AgendaRange,
): string | null {
  const loadedUntil = getLoadedUntil(list);
  return to && loadedUntil && loadedUntil > to ? null : list.nextCursor;
}

/**
 * Merges deadlines and the member's upcoming items by date. Entries after the last loaded date of
 * either list are omitted, so that a later page never inserts rows on an earlier day.
 */
export function buildAgenda(pages: AgendaPage[], range: AgendaRange, today: string): AgendaEntry[] {
  const lastPage = pages.at(-1);
  const upperBounds = [
    range.to,
    getLoadedUntil(lastPage?.deadlines),
    getLoadedUntil(lastPage?.upcomingItems),
  ].filter((date) => date !== undefined);

  return pages
    .flatMap(({ deadlines, upcomingItems }) => [
      ...deadlines.items.map((deadline) => buildDeadlineEntry(deadline, today)),
      ...upcomingItems.items.filter(needsOwnEntry).map(buildItemEntry),
    ])
    .filter(({ date }) => date >= range.from && upperBounds.every((bound) => date <= bound))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
