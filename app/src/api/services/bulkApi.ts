import type { BulkActionBody, BulkActionResponse } from '@drawerful/contract';
import type { ApiClient } from '../client';

export interface BulkApi {
  applyAction(body: BulkActionBody): Promise<BulkActionResponse>;
}

export function createBulkApi(client: ApiClient): BulkApi {
  return {
    applyAction: (body) => client.request('applyBulkAction', { body }),
  };
}
