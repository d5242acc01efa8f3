import type { Member, MemberAccess } from '@drawerful/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { useAuth } from '../context/AuthContext';
import { showSuccessToast } from '../utils/toast';
import { queryKeys } from './queryKeys';

export function useUpdateMember(
  memberId: string,
): UseMutationResult<Member, Error, Partial<MemberAccess>> {
  const api = useApi();
  const auth = useAuth();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => api.team.updateMember(memberId, changes),
    onSuccess(savedMember) {
      queryClient.setQueryData<Member[]>(queryKeys.members, (members) =>
        members?.map((member) => (member.id === memberId ? savedMember : member)),
      );
      showSuccessToast(`Access saved for ${savedMember.displayName}`);
      if (memberId === auth.member?.id) void auth.refreshMember();
    },
  });
}

export type MemberRemoval = UseMutationResult<void, Error, { reassignTo: string }>;

export function useRemoveMember(member: Member): MemberRemoval {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ reassignTo }) => api.team.removeMember(member.id, reassignTo),
    onSuccess() {
      showSuccessToast(`${member.displayName} was removed`);
      // A removal also changes locks and invites.
      void queryClient.invalidateQueries();
    },
  });
}

export function useLeaveBusiness(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { refreshMember } = useAuth();
  return useMutation({ mutationFn: api.team.leaveBusiness, onSuccess: () => refreshMember() });
}
