import { createHash } from 'node:crypto';
import { endpoints, formatDefaultName, getLocalDate } from '@drawerful/contract';
import type { CreateDocumentBody } from '@drawerful/contract';
import {
  listFolderDocuments,
  listVisibleDocuments,
  listVisibleFolders,
  paginateItems,
  requireItem,
} from './queries';
import { insertDeadlineItems } from './reviewRoutes';
import { defineFakeRoute, FakeApiError } from './route';
import { insertDocumentEvent, type Store, type StoredDocument, type StoredMember } from './store';

/** Files are not decoded: each one counts as one page of this size. */
const PAGE_SIZE = { width: 850, height: 1100 };

function buildDocument(
  store: Store,
  member: StoredMember,
  body: CreateDocumentBody,
): StoredDocument {
  const folder =
    body.folderId === null ? null : requireItem(listVisibleFolders(store, member), body.folderId);
  const now = new Date().toISOString();
  const capturedAt = new Date(body.capturedAt ?? now);
  return {
    ...body,
    businessId: store.businessId,
    name: body.name || formatDefaultName(capturedAt, member.timeZone),
    status: 'uploading',
    pages: [],
    pageCount: 0,
    firstPage: null,
    nextIndex: 0,
    reading: 'pending',
    sensitive: Boolean(body.sensitive || folder?.sensitive),
    holdReason: folder ? null : 'unread',
    lockedTo: null,
    paperDate: body.paperDate ?? getLocalDate(capturedAt, member.timeZone),
    dueDate: body.dueDate ?? null,
    expiryDate: body.expiryDate ?? null,
    assigneeId: body.assigneeId ?? null,
    paid: false,
    needsPassword: false,
    createdBy: member.id,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    suggestedName: body.suggestedName ?? null,
    suggestedFolderId: body.suggestedFolderId ?? null,
  };
}

export const documentRoutes = [
  defineFakeRoute(endpoints.createDocument, ({ store, member, body }) => {
    if (!store.documents.some(({ id }) => id === body.id)) {
      const document = buildDocument(store, member, body);
      store.documents.unshift(document);
      insertDeadlineItems(store, document);
      insertDocumentEvent(store, member, body.id, 'create');
    }
    return requireItem(listVisibleDocuments(store, member), body.id);
  }),

  defineFakeRoute(endpoints.uploadPage, ({ store, member, params, query, headers, body }) => {
    const document = requireItem(listVisibleDocuments(store, member), params.id);
    const sha256 = createHash('sha256').update(body).digest('hex');
    if (sha256 !== headers['x-sha256']) throw new FakeApiError('hash_mismatch');
    const { index } = params;
    const nextIndex = index + 1;
    if (document.pages[index]?.sha256 === sha256) return { nextIndex };
    if (index !== document.nextIndex) throw new FakeApiError('page_index_conflict');

    const page = { ...PAGE_SIZE, index, rotation: query.rotation, bytes: body.length, sha256 };
    document.pages.push(page);
    document.firstPage ??= page;
    document.pageCount = document.pages.length;
    document.nextIndex = nextIndex;
    if (document.pageCount >= document.fileCount) {
      document.status = document.folderId === null ? 'basket' : 'filed';
    }
    return { nextIndex };
  }),

  defineFakeRoute(endpoints.getReadingStatus, ({ store, member, params }) => {
    const { reading, holdReason } = requireItem(listVisibleDocuments(store, member), params.id);
    return { reading, holdReason };
  }),

  defineFakeRoute(endpoints.getDocument, ({ store, member, params }) => {
    const document = requireItem(listVisibleDocuments(store, member), params.id);
    insertDocumentEvent(store, member, document.id, 'view');
    return document;
  }),

  defineFakeRoute(endpoints.lookUpHashes, ({ store, member, body }) => {
    const pages = listFolderDocuments(store, member, body.folderId).flatMap(({ pages }) => pages);
    return { hashes: body.hashes.filter((hash) => pages.some(({ sha256 }) => sha256 === hash)) };
  }),

  defineFakeRoute(endpoints.getDuplicate, ({ store, member, params }) => {
    requireItem(listVisibleDocuments(store, member), params.id);
    return { duplicate: null };
  }),

  defineFakeRoute(endpoints.listFoundDates, ({ store, member, params }) => {
    requireItem(listVisibleDocuments(store, member), params.id);
    return { items: [], nextCursor: null };
  }),

  defineFakeRoute(endpoints.listDocumentHistory, ({ store, member, params, query }) => {
    const { id } = requireItem(listVisibleDocuments(store, member), params.id);
    const events = store.auditEvents.filter(({ documentId }) => documentId === id);
    return paginateItems(events, query);
  }),
];
