import type { BackupStatus } from '@drawerful/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.backupStatus,
    queryFn: ({ signal }) => api.backup.getBackupStatus(signal),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
