import type { ExportFilter, ExportSummary, PreparedExport } from '@drawerful/contract';
import type { RemoteFile } from '../../device/share';
import type { ApiClient } from '../client';

export interface ExportsApi {
  previewExport(filter: ExportFilter, signal?: AbortSignal): Promise<ExportSummary>;
  createExport(filter: ExportFilter): Promise<PreparedExport>;
  getArchiveFile(preparedExport: PreparedExport): RemoteFile;
}

export function createExportsApi(client: ApiClient): ExportsApi {
  return {
    previewExport: (body, signal) => client.request('previewExport', { body, signal }),
    createExport: (body) => client.request('createExport', { body }),
    getArchiveFile: ({ id, fileName }) => ({
      url: client.buildUrl('downloadExport', { params: { id } }),
      headers: client.getAuthHeaders(),
      fileName,
      mediaType: 'application/zip',
    }),
  };
}
