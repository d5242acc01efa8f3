import { randomUUID } from 'node:crypto';
import { endpoints } from '@drawerful/contract';
import {
  listVisibleDocuments,
  listVisibleFolders,
  paginateItems,
  serializeFolder,
} from './queries';
import { defineFakeRoute } from './route';

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Keeps the items in which each word of `searchText` is the prefix of a word of `name`. */
function filterByName<Item extends { name: string }>(items: Item[], searchText: string): Item[] {
  const terms = splitWords(searchText);
  if (terms.length === 0) return [];
  return items.filter(({ name }) =>
    terms.every((term) => splitWords(name).some((word) => word.startsWith(term))),
  );
}

export const searchRoutes = [
  defineFakeRoute(endpoints.searchDocuments, ({ store, member, query }) => {
    const documents = filterByName(listVisibleDocuments(store, member), query.q);
    const hits = documents.map((document) => ({ ...document, match: null }));
    const folders = query.cursor ? [] : filterByName(listVisibleFolders(store, member), query.q);
    return {
      ...paginateItems(hits, query),
      folders: folders.map((folder) => serializeFolder(store, member, folder)),
    };
  }),

  defineFakeRoute(endpoints.listRecentSearches, ({ member }) => ({
    items: member.recentSearches,
    nextCursor: null,
  })),

  defineFakeRoute(endpoints.addRecentSearch, ({ member, body: { query } }) => {
    const otherEntries = member.recentSearches.filter((entry) => entry.query !== query);
    const entry = { id: randomUUID(), memberId: member.id, query, at: new Date().toISOString() };
    member.recentSearches = [entry, ...otherEntries];
  }),
];
