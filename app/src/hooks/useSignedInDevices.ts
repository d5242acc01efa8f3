import type { SignedInDevice } from '@drawerful/contract';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errors';
import { useApi } from '../context/ApiContext';
import { showErrorToast, showSuccessToast } from '../utils/toast';
import { cursorPagination, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';

export function useSignedInDevices(): UseInfiniteQueryResult<SignedInDevice[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.devices,
    queryFn: ({ pageParam, signal }) => api.account.listDevices(pageParam, signal),
    select: flattenPages,
  });
}

export function useSignOutDevice(device: SignedInDevice): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.account.signOutDevice(device.id),
    onSuccess: () => showSuccessToast(`${device.name} was signed out`),
    onError: (error) => showErrorToast(getErrorMessage(error)),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.devices }),
  });
}
