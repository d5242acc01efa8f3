import type { BackupStatus } from '@drawerful/contract';
import type { ApiClient } from '../client';

export interface BackupApi {
  getBackupStatus(signal?: AbortSignal): Promise<BackupStatus>;
}

export function createBackupApi(client: ApiClient): BackupApi {
  return { getBackupStatus: (signal) => client.request('getBackupStatus', { signal }) };
}
