import { createApiError } from '@drawerful/app/src/api/errors';
import { createRecordScope } from '@drawerful/app/src/services/records/recordScope';
import { createUploadQueue } from '@drawerful/app/src/services/uploads/uploadQueue';
import type { UploadTransport } from '@drawerful/app/src/services/uploads/uploadTransport';
import { ERROR_DEFINITIONS, type ErrorCode } from '@drawerful/contract';
import { onTestFinished, vi } from 'vitest';
import { createIncomingFile, createMemoryDevice } from './memoryDevice';

export function buildApiError(code: ErrorCode, nextIndex?: number) {
  const { status, message } = ERROR_DEFINITIONS[code];
  return createApiError(status, { code, message, nextIndex });
}

/** Creates a started upload queue over an in-memory device and a mock transport. */
export function setUpUploadQueue() {
  const device = createMemoryDevice();
  const onUnauthenticated = vi.fn();
  const transport = {
    verifySession: vi.fn<UploadTransport['verifySession']>().mockResolvedValue(),
    createDocument: vi.fn<UploadTransport['createDocument']>().mockResolvedValue(),
    cancelUpload: vi.fn<UploadTransport['cancelUpload']>().mockResolvedValue(),
    finishUpload: vi.fn<UploadTransport['finishUpload']>().mockResolvedValue(),
    uploadFile: vi.fn<UploadTransport['uploadFile']>(async ({ index }) => index + 1),
  };

  /** Creates another queue on the same device, as a restart or a second tab does. */
  function createQueue(scope = 'account') {
    const records = createRecordScope(device, scope);
    const newQueue = createUploadQueue({ ...device, records, transport, onUnauthenticated });
    onTestFinished(newQueue.stop);
    return newQueue;
  }

  /** Stores one file for each name, with the name as its content. */
  function storeFiles(fileNames: string[]) {
    return Promise.all(
      fileNames.map((name) =>
        device.files.storeFile(createIncomingFile(Buffer.from(name), name), 'image/jpeg'),
      ),
    );
  }

  async function enqueueFiles(...fileNames: string[]) {
    const documentId = device.createId();
    await queue.enqueueDocument(
      documentId,
      { folderId: 'folder', source: 'scan' },
      await storeFiles(fileNames),
    );
    return documentId;
  }

  /** Returns each upload request as "name@index". */
  function listUploads() {
    return transport.uploadFile.mock.calls.map(([{ file, index }]) => `${file.name}@${index}`);
  }

  const queue = createQueue();
  queue.start();
  return {
    device,
    transport,
    queue,
    onUnauthenticated,
    createQueue,
    storeFiles,
    enqueueFiles,
    listUploads,
  };
}
