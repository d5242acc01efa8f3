import { documentListSchema } from './documents';
import type { Endpoint } from './endpoint';

export const MAX_RECENT_DOCUMENT_COUNT = 6;

export const recentEndpoints = {
  listRecentDocuments: {
    method: 'get',
    path: '/recent-documents',
    summary: 'List the documents that the caller last opened or added, latest first',
    access: 'member',
    response: documentListSchema,
  },
} as const satisfies Record<string, Endpoint>;
