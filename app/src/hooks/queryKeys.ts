import type { DocumentDetail, DocumentTypeFilter } from '@drawerful/contract';

/** Keys under `lists` hold names or counts of documents; any document change invalidates them. */
export const queryKeys = {
  lists: ['lists'],
  cabinet: ['lists', 'cabinet'],
  recentDocuments: ['lists', 'recent'],
  documentLists: ['lists', 'documents'],
  documentList: (folderId: string | null, type: DocumentTypeFilter) =>
    ['lists', 'documents', folderId, type] as const,
  searches: ['lists', 'search'],
  search: (query: string) => ['lists', 'search', query] as const,
  review: ['lists', 'review'],
  /** The prefix of the infinite queries whose items have a `document`. */
  reviewLists: ['lists', 'review', 'paged'],
  reviewBasket: ['lists', 'review', 'paged', 'basket'],
  trash: ['lists', 'trash'],
  duplicate: (documentId: string) => ['lists', 'duplicate', documentId] as const,
  activity: (filter: object) => ['lists', 'activity', filter] as const,
  documents: ['document'],
  exportPreview: (filter?: object) => ['lists', 'exportPreview', filter] as const,
  document: (documentId: string) => ['document', documentId] as const,
  /** The key changes when reading finishes or the pages change, which refetches the dates. */
  foundDates: ({ id, reading, pages }: DocumentDetail) =>
    ['foundDates', id, reading, pages.map(({ index }) => index)] as const,
  pageLayout: (documentId: string) => ['pageLayout', documentId] as const,
  readingStatus: (documentId: string) => ['readingStatus', documentId] as const,
  history: (documentId: string) => ['history', documentId] as const,
  itemAccess: (itemId: string) => ['itemAccess', itemId] as const,
  assignees: (documentId?: string) => ['assignees', documentId] as const,
  fileSuggestion: (fileKey: string) => ['fileSuggestion', fileKey] as const,
  pageSuggestion: (documentId: string, pageIndex?: number) =>
    ['pageSuggestion', documentId, pageIndex] as const,
  planDuplicates: (groups: object[]) => ['planDuplicates', groups] as const,
  members: ['members'],
  backupStatus: ['backupStatus'],
  devices: ['devices'],
  unsentDocumentCount: ['unsentDocumentCount'],
  notificationPermission: ['notificationPermission'],
  invites: ['invites'],
  recentSearches: ['recentSearches'],
} as const;
