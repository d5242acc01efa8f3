import type { Member } from '@drawerful/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

/** Returns every member of the business, ordered by name. */
export function useMembers(): UseQueryResult<Member[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.members,
    queryFn: ({ signal }) => api.team.listMembers(signal),
  });
}
