import { documentTypeFilterSchema, searchQuerySchema } from '@drawerful/contract';
import { useRoute } from '@react-navigation/native';
import * as z from 'zod';
import type { SearchFilter } from './useSearchResults';

const routeFilterSchema = z.object({
  folderId: searchQuerySchema.shape.folderId.catch(undefined),
  type: documentTypeFilterSchema.exclude(['all']).optional().catch(undefined),
  from: searchQuerySchema.shape.from.catch(undefined),
  to: searchQuerySchema.shape.to.catch(undefined),
});

/** Returns the route's filter parameters. They can come from a URL, so invalid ones are dropped. */
export function useRouteFilter(): SearchFilter {
  const { params = {} } = useRoute();
  return routeFilterSchema.parse(params);
}
