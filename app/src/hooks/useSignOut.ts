import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errors';
import { useAuth } from '../context/AuthContext';
import { showErrorToast } from '../utils/toast';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { signOut } = useAuth();
  return useMutation({
    mutationFn: signOut,
    onError: (error) => showErrorToast(`You're still signed in. ${getErrorMessage(error)}`),
  });
}
