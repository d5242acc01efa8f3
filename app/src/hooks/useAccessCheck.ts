import { useCallback } from 'react';
import { useApi } from '../context/ApiContext';
import { useDevice } from '../context/DeviceContext';

/**
 * Returns a function to call when an image or PDF of `documentId` fails to load. Those transfers
 * bypass the API client, so it sends a request that lets the client observe a 403.
 */
export function useAccessCheck(documentId: string): () => void {
  const api = useApi();
  const { network } = useDevice();
  return useCallback(() => {
    if (!network.isOnline()) return;
    // Reading the history, unlike reading the document, writes no "view" event.
    void Promise.allSettled([api.history.listDocumentHistory(documentId, { limit: 1 })]);
  }, [api, network, documentId]);
}
