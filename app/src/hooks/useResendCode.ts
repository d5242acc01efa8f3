import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errors';
import { useApi } from '../context/ApiContext';
import { showErrorToast, showSuccessToast } from '../utils/toast';

/** Mails a new sign-in code to `email` and reports the result in a toast. */
export function useResendCode(email: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.auth.requestEmailLink(email),
    onSuccess: () => showSuccessToast('A new code is on its way'),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
