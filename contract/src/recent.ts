import { documentListSchema } from './documents';
import type { Endpoint } from './endpoint';
import { routes } from './routes';

export const MAX_RECENT_DOCUMENT_COUNT = 6;

export const recentEndpoints = {
  listRecentDocuments: {
    ...routes.listRecentDocuments,
    summary: 'List the documents that the caller last opened or added, latest first',
    access: 'member',
    response: documentListSchema,
  },
} as const satisfies Record<string, Endpoint>;
