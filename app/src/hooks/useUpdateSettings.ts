import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { UpdateMemberBody } from '../api/services/accountApi';
import { useAuth } from '../context/AuthContext';

export function useUpdateSettings(): UseMutationResult<void, Error, UpdateMemberBody> {
  const { updateMember } = useAuth();
  return useMutation({ scope: { id: 'settings' }, mutationFn: updateMember });
}
