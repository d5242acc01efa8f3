import * as z from 'zod';
import { folderSchema } from './cabinet';
import { calendarDateSchema, createListSchema, idSchema, timestampSchema } from './common';
import { documentListQuerySchema, documentSummarySchema } from './documents';
import type { Endpoint } from './endpoint';
import { routes } from './routes';
import { normalizeText } from './text';

/** Search text is never refused. Only this many code points of it are used. */
export const MAX_SEARCH_LENGTH = 500;

/** Normalizes `text` and truncates it to `MAX_SEARCH_LENGTH` code points. */
export function normalizeSearchText(text: string): string {
  return Array.from(normalizeText(text)).slice(0, MAX_SEARCH_LENGTH).join('').trimEnd();
}

const searchTextSchema = z.string().overwrite(normalizeSearchText);

/** The `folderId` filter that selects the Filing Basket. */
export const BASKET_FILTER = 'basket';

export const searchQuerySchema = documentListQuerySchema.extend({
  q: searchTextSchema.default(''),
  folderId: z.union([idSchema, z.literal(BASKET_FILTER)]).optional(),
  /** The earliest and latest `paperDate`, both inclusive. */
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const pageMatchSchema = z.object({
  /** The `index` of the page that the snippet is from. */
  pageIndex: z.int(),
  /** That page's 1-based position among the current pages. */
  pageNumber: z.int(),
  /** One line of plain text, with an ellipsis at each truncated end. */
  snippet: z.string(),
  /** Ordered, disjoint ranges for `snippet.slice(start, end)`. */
  highlights: z.array(z.object({ start: z.int(), end: z.int() })),
});
export type PageMatch = z.infer<typeof pageMatchSchema>;

const searchHitSchema = documentSummarySchema.extend({
  /** Null if no page contains a query word. */
  match: pageMatchSchema.nullable(),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

const searchResponseSchema = createListSchema(searchHitSchema).extend({
  /** The folders whose name matches. Empty after the first page. */
  folders: z.array(folderSchema),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;

const searchEntrySchema = z.object({
  id: z.string(),
  memberId: idSchema,
  query: z.string(),
  at: timestampSchema,
});
export type SearchEntry = z.infer<typeof searchEntrySchema>;

export const searchEndpoints = {
  searchDocuments: {
    ...routes.searchDocuments,
    summary: 'Search visible documents and folders',
    access: 'member',
    query: searchQuerySchema,
    response: searchResponseSchema,
  },
  listRecentSearches: {
    ...routes.listRecentSearches,
    summary: "List the caller's last 20 searches",
    access: 'member',
    response: createListSchema(searchEntrySchema),
  },
  addRecentSearch: {
    ...routes.addRecentSearch,
    summary: 'Record a submitted search',
    access: 'member',
    body: z.object({ query: searchTextSchema }),
    status: 204,
  },
  clearRecentSearches: {
    ...routes.clearRecentSearches,
    summary: "Delete the caller's recent searches",
    access: 'member',
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
