import type { CreateDocumentBody } from '@drawerful/contract';
import type { Api } from '../../api';
import type { ResponseBody } from '../../api/client';
import { createApiError, NetworkError } from '../../api/errors';
import type { FileStorage, StoredFile } from '../../device/files';
import { buildScope } from '../session';

/** Measured from the last progress event, so a slow upload of a large file does not time out. */
const IDLE_TIMEOUT_MS = 120_000;

export interface FileUpload {
  documentId: string;
  index: number;
  file: StoredFile;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

/** The queue's requests. Each rejects with `ApiError` or `NetworkError`. */
export interface UploadTransport {
  /** Rejects with status 401 unless the session belongs to the queue's account and business. */
  verifySession(): Promise<void>;
  createDocument(body: CreateDocumentBody): Promise<void>;
  cancelUpload(documentId: string): Promise<void>;
  finishUpload(documentId: string): Promise<void>;
  /** Resolves with the page index for the next file. */
  uploadFile(upload: FileUpload): Promise<number>;
}

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createUploadTransport(
  api: Api,
  files: FileStorage,
  scope: string,
): UploadTransport {
  let pendingSessionCheck: Promise<void> | null = null;

  async function checkSession(): Promise<void> {
    // Tabs share one cookie, so another tab may have signed in to a different account.
    const member = await api.auth.getSessionMember();
    if (member === undefined) throw new NetworkError();
    if (!member || buildScope(api.client.serverUrl, member) !== scope) {
      throw createApiError(401, null);
    }
  }

  async function sendFile(upload: FileUpload): Promise<{ status: number; body: string }> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    upload.signal.addEventListener('abort', abortRequest);
    try {
      return await files.sendFile(upload.file.key, {
        method: 'PUT',
        url: api.pages.getUploadUrl(upload.documentId, upload.index, upload.file.rotation),
        headers: {
          ...api.client.getAuthHeaders(),
          'Content-Type': 'application/octet-stream',
          'X-Sha256': upload.file.sha256,
        },
        signal: controller.signal,
        onProgress(sentBytes) {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
          upload.onProgress(sentBytes);
        },
      });
    } catch {
      throw new NetworkError();
    } finally {
      clearTimeout(idleTimer);
      upload.signal.removeEventListener('abort', abortRequest);
    }
  }

  // A captive portal answers 200 too, so success is judged by the body and not by the status.
  return {
    verifySession() {
      // Concurrent jobs share one request.
      pendingSessionCheck ??= checkSession().finally(() => (pendingSessionCheck = null));
      return pendingSessionCheck;
    },

    async createDocument(body) {
      const document = await api.documents.createDocument(body);
      if (document.id !== body.id.toLowerCase()) throw new NetworkError();
    },

    cancelUpload: (id) => api.client.request('cancelUpload', { params: { id } }),

    async finishUpload(documentId) {
      const { id } = await api.documents.finishUpload(documentId);
      if (id !== documentId.toLowerCase()) throw new NetworkError();
    },

    async uploadFile(upload) {
      const response = await sendFile(upload);
      const body = parseJsonOrNull(response.body);
      if (response.status >= 400) throw createApiError(response.status, body);
      const { nextIndex } = (body ?? {}) as Partial<ResponseBody<'uploadPage'>>;
      if (typeof nextIndex !== 'number') throw new NetworkError();
      return nextIndex;
    },
  };
}
