import type { CreateInviteBody, Invite, PendingInvite } from '@drawerful/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

/** Returns the pending invites, newest first. For owners only. */
export function useInvites({ enabled = true }: { enabled?: boolean } = {}): UseQueryResult<
  PendingInvite[]
> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.invites,
    queryFn: ({ signal }) => api.invites.listInvites(signal),
    enabled,
  });
}

export function useCreateInvite(): UseMutationResult<Invite, Error, CreateInviteBody> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.invites.createInvite,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.invites }),
  });
}

export function useRevokeInvite(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.invites.revokeInvite,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.invites }),
  });
}
