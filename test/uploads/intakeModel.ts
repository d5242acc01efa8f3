import type { UploadTransport } from '@drawerful/app/src/services/uploads/uploadTransport';
import { buildApiError } from '../helpers/uploadQueue';

/** Models the server's two intake routes in memory, for one-page files. */
export function createIntakeModel() {
  const documentsById = new Map<string, { name?: string; fileCount: number; hashes: string[] }>();

  const transport: UploadTransport = {
    verifySession: () => Promise.resolve(),
    async createDocument({ id, name, fileCount }) {
      if (!documentsById.has(id)) documentsById.set(id, { name, fileCount, hashes: [] });
    },
    async uploadFile({ documentId, index, file }) {
      const hashes = documentsById.get(documentId)?.hashes;
      if (!hashes) throw buildApiError('forbidden');
      if (hashes.includes(file.sha256)) return hashes.indexOf(file.sha256) + 1;
      if (hashes[index]) throw buildApiError('page_index_conflict', hashes.length);
      hashes[index] = file.sha256;
      return index + 1;
    },
    cancelUpload: () => Promise.reject(new Error('An interruption must not cause cancelUpload')),
    finishUpload: () => Promise.reject(new Error('An interruption must not cause finishUpload')),
  };

  function listDocuments() {
    return [...documentsById.values()].map(({ name, fileCount, hashes }) => ({
      name,
      status: hashes.length >= fileCount ? 'basket' : 'uploading',
      hashes,
    }));
  }

  return { transport, listDocuments };
}
