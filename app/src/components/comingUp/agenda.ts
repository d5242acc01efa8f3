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

export interface AgendaPage {
  items: AgendaEntry[];
  /** The last loaded date of each source list that has more pages. */
  loadedUntilDates: string[];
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

/** Combines one page of each source list. Both must be sorted by `date`. */
export function buildAgendaPage(
  deadlines: ListResponse<Deadline>,
  upcomingItems: ListResponse<ReviewItem>,
  today: string,
): AgendaPage {
  return {
    items: [
      ...deadlines.items.map((deadline) => buildDeadlineEntry(deadline, today)),
      ...upcomingItems.items.filter(needsOwnEntry).map(buildItemEntry),
    ],
    loadedUntilDates: [deadlines, upcomingItems].flatMap((list) => getLoadedUntil(list) ?? []),
  };
}

/**
 * Returns the entries within `range`, sorted by date. Entries after the last loaded date of either
 * source list are omitted, so that a later page never inserts rows on an earlier day.
 */
export function buildAgenda(pages: AgendaPage[], { from, to }: AgendaRange): AgendaEntry[] {
  const loadedUntilDates = pages.at(-1)?.loadedUntilDates ?? [];
  const upperBounds = to ? [to, ...loadedUntilDates] : loadedUntilDates;

  return pages
    .flatMap(({ items }) => items)
    .filter(({ date }) => date >= from && upperBounds.every((bound) => date <= bound))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
