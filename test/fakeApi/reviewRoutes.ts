import { randomUUID } from 'node:crypto';
import { endpoints, getLocalDate } from '@drawerful/contract';
import { REMINDER_LEAD_DAYS, REVIEW_FORECAST_DAY_COUNT } from '@drawerful/contract';
import type { ReviewItem } from '@drawerful/contract';
import { listMembers, listVisibleDocuments, paginateItems, requireItem } from './queries';
import { defineFakeRoute } from './route';
import type { Store, StoredDocument, StoredMember, StoredReviewItem } from './store';
import { canSeeDocument } from './visibility';

const DAY_MS = 86_400_000;

function addDays(calendarDate: string, dayCount: number): string {
  return new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function getToday(member: StoredMember): string {
  return getLocalDate(new Date(), member.timeZone);
}

function insertItem(store: Store, fields: Omit<StoredReviewItem, 'id' | 'status' | 'doneAt'>) {
  const item: StoredReviewItem = { ...fields, id: randomUUID(), status: 'open', doneAt: null };
  store.reviewItems.push(item);
  return item;
}

function listDeadlines(document: StoredDocument) {
  const candidates = [
    { reason: 'due', date: document.dueDate },
    { reason: 'expiry', date: document.expiryDate },
  ] as const;
  return candidates.flatMap(({ reason, date }) => (date ? [{ reason, date, document }] : []));
}

export function insertDeadlineItems(store: Store, document: StoredDocument): void {
  for (const { reason, date } of listDeadlines(document)) {
    insertItem(store, {
      documentId: document.id,
      assigneeId: document.assigneeId ?? document.createdBy,
      assignedBy: null,
      reason,
      date,
      remindOn: addDays(date, -REMINDER_LEAD_DAYS[reason]),
      note: null,
    });
  }
}

function sortByDate<Item extends { date: string }>(items: Item[]): Item[] {
  return items.toSorted((left, right) => left.date.localeCompare(right.date));
}

/** Returns every assignee's open items on the documents that `member` can see. */
function listOpenItems(store: Store, member: StoredMember): ReviewItem[] {
  const items = listVisibleDocuments(store, member).flatMap((document) =>
    store.reviewItems
      .filter(({ documentId, status }) => documentId === document.id && status === 'open')
      .map((item) => ({ ...item, document })),
  );
  return sortByDate(items);
}

function listOwnItems(store: Store, member: StoredMember): ReviewItem[] {
  return listOpenItems(store, member).filter(({ assigneeId }) => assigneeId === member.id);
}

export function countReviewItems(store: Store, member: StoredMember, date = getToday(member)) {
  return listOwnItems(store, member).filter(({ remindOn }) => remindOn <= date).length;
}

/** Omits the team list, the `reason` filter, audit events, and the reasons of ineligible members. */
export const reviewRoutes = [
  defineFakeRoute(endpoints.listReviewItems, ({ store, member, query }) => {
    const today = getToday(member);
    const items = listOwnItems(store, member).filter(({ remindOn }) =>
      query.upcoming ? remindOn > today : remindOn <= today,
    );
    return paginateItems(items, query);
  }),

  defineFakeRoute(endpoints.getReviewForecast, ({ store, member }) => ({
    days: Array.from({ length: REVIEW_FORECAST_DAY_COUNT }, (_, dayIndex) => {
      const date = addDays(getToday(member), dayIndex);
      return { date, itemCount: countReviewItems(store, member, date) };
    }),
  })),

  defineFakeRoute(endpoints.listDeadlines, ({ store, member, query }) => {
    const deadlines = listVisibleDocuments(store, member)
      .flatMap(listDeadlines)
      .filter(({ date }) => date >= query.from && (!query.to || date <= query.to));
    return paginateItems(sortByDate(deadlines), query);
  }),

  defineFakeRoute(endpoints.listDocumentReviewItems, ({ store, member, params, query }) => {
    const { id } = requireItem(listVisibleDocuments(store, member), params.id);
    const items = listOpenItems(store, member).filter(({ documentId }) => documentId === id);
    return paginateItems(items, query);
  }),

  defineFakeRoute(endpoints.listAssignees, ({ store, member, params }) => {
    const document = requireItem(listVisibleDocuments(store, member), params.id);
    const members = listMembers(store)
      .filter((candidate) => canSeeDocument(candidate, document, store))
      .map((candidate) => ({ ...candidate, failedConditions: [] }));
    return { isInBasket: document.folderId === null, members };
  }),

  defineFakeRoute(endpoints.createReviewItem, ({ store, member, params, body }) => {
    const document = requireItem(listVisibleDocuments(store, member), params.id);
    const date = body.remindOn ?? getToday(requireItem(store.members, body.assigneeId));
    const item = insertItem(store, {
      documentId: document.id,
      assigneeId: body.assigneeId,
      assignedBy: member.id,
      reason: 'review',
      date,
      remindOn: date,
      note: body.note || null,
    });
    return { ...item, document };
  }),

  defineFakeRoute(endpoints.updateReviewItem, ({ store, member, params, body }) => {
    const item = requireItem(store.reviewItems, params.id);
    const document = requireItem(listVisibleDocuments(store, member), item.documentId);
    const { note, passToId, ...changes } = body;
    Object.assign(item, changes);
    item.doneAt = item.status === 'done' ? new Date().toISOString() : null;
    if (item.reason === 'due') document.paid = item.status === 'done' && !passToId;
    if (passToId) {
      insertItem(store, {
        ...item,
        assigneeId: passToId,
        assignedBy: member.id,
        note: note || null,
        passedFromId: item.id,
      });
    }
    if (changes.status === 'open') {
      store.reviewItems = store.reviewItems.filter(({ passedFromId }) => passedFromId !== item.id);
    }
    return { ...item, document };
  }),
];
