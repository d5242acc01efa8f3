import type { DocumentDetail, FoundDate } from '@drawerful/contract';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

/** Returns the dates printed on `document`, except for fields that already have one of them. */
export function useFoundDates(document: DocumentDetail): FoundDate[] {
  const api = useApi();
  const { data: foundDates = [] } = useQuery({
    queryKey: queryKeys.foundDates(document),
    queryFn: async ({ signal }) => (await api.documents.listFoundDates(document.id, signal)).items,
  });
  const appliedFields = foundDates
    .filter(({ field, candidates }) => candidates.some((date) => date === document[field]))
    .map(({ field }) => field);
  return foundDates.filter(({ field }) => !appliedFields.includes(field));
}
