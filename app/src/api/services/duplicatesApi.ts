import type { Duplicate, HashLookupBody } from '@drawerful/contract';
import type { ApiClient } from '../client';

export interface DuplicatesApi {
  getDuplicate(documentId: string, signal?: AbortSignal): Promise<{ duplicate: Duplicate | null }>;
  lookUpHashes(body: HashLookupBody): Promise<{ hashes: string[] }>;
}

export function createDuplicatesApi(client: ApiClient): DuplicatesApi {
  return {
    getDuplicate: (id, signal) => client.request('getDuplicate', { params: { id }, signal }),
    lookUpHashes: (body) => client.request('lookUpHashes', { body }),
  };
}
