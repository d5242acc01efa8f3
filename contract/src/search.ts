import * as z from 'zod';
import { folderSchema } from './cabinet';
import { createListSchema, listQuerySchema, timestampSchema } from './common';
import { documentListSchema } from './documents';
import type { Endpoint } from './endpoint';

export const searchResponseSchema = documentListSchema.extend({ folders: z.array(folderSchema) });
export type SearchResponse = z.infer<typeof searchResponseSchema>;

export const searchEntrySchema = z.object({
  id: z.string(),
  query: z.string(),
  at: timestampSchema,
});
export type SearchEntry = z.infer<typeof searchEntrySchema>;

export const searchEndpoints = {
  searchDocuments: {
    method: 'get',
    path: '/search',
    summary: 'Search visible documents and folders',
    access: 'member',
    query: listQuerySchema.extend({ q: z.string().default('') }),
    response: searchResponseSchema,
  },
  listRecentSearches: {
    method: 'get',
    path: '/search/recent',
    summary: "List the caller's last 20 searches",
    access: 'member',
    response: createListSchema(searchEntrySchema),
  },
  addRecentSearch: {
    method: 'post',
    path: '/search/recent',
    summary: 'Record a submitted search',
    access: 'member',
    body: z.object({ query: z.string() }),
    status: 204,
  },
  clearRecentSearches: {
    method: 'delete',
    path: '/search/recent',
    summary: "Delete the caller's recent searches",
    access: 'member',
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
