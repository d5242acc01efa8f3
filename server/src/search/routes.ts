import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { addRecentSearch, clearRecentSearches, listRecentSearches } from './recentSearches';
import { searchCabinet } from './searchCabinet';

export const searchRoutes: Route[] = [
  defineRoute(endpoints.searchDocuments, ({ dependencies, actor, query }) =>
    searchCabinet(dependencies, actor, query),
  ),
  defineRoute(endpoints.listRecentSearches, ({ dependencies, actor }) =>
    listRecentSearches(dependencies, actor),
  ),
  defineRoute(endpoints.addRecentSearch, ({ dependencies, actor, body }) =>
    addRecentSearch(dependencies, actor, body.query),
  ),
  defineRoute(endpoints.clearRecentSearches, ({ dependencies, actor }) =>
    clearRecentSearches(dependencies, actor),
  ),
];
