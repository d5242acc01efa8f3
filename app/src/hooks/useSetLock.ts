import type { LockableType, LockBody } from '@drawerful/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';
import { cacheChangedDocument } from './useUpdateDocument';

export interface LockChange extends LockBody {
  type: LockableType;
  id: string;
}

export function useSetLock(): UseMutationResult<unknown, Error, LockChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ type, id, lockedTo }: LockChange) => api.locks.setLock(type, id, { lockedTo }),
    onSuccess(record) {
      if ('pages' in record) cacheChangedDocument(queryClient, record);
      else void queryClient.invalidateQueries({ queryKey: queryKeys.lists });
    },
  });
}
