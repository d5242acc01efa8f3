import type { AssigneeList } from '@drawerful/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

/** Returns the members with their access to a document. Without `documentId`, all are assignable. */
export function useAssignees(documentId?: string): UseQueryResult<AssigneeList> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.assignees(documentId),
    async queryFn({ signal }) {
      if (documentId) return api.team.listAssignees(documentId, signal);
      const members = await api.team.listMembers(signal);
      return {
        isInBasket: false,
        members: members.map((member) => ({ ...member, failedConditions: [] })),
      };
    },
    gcTime: 0,
  });
}
