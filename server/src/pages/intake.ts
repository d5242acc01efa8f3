import type { Rotation } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { findUploadTarget } from '../access/uploadTarget';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { confirmPendingFile } from '../storage/pendingFiles';
import { attachFile } from './attachFile';
import { getOriginalLocation } from './originals';
import { findUpload } from './queries';
import { receiveFile, type ReceivedFile } from './receiveFile';
import { verifyUploadBody, type UploadBody } from './uploadStream';

export interface UploadInput {
  documentId: string;
  index: number;
  rotation: Rotation;
  body: UploadBody;
}

/** Attaches `received` under the document's row lock, unless a concurrent repeat already has. */
async function commitUpload(
  { database }: Dependencies,
  actor: Actor,
  { documentId, index, rotation }: UploadInput,
  received: ReceivedFile,
): Promise<{ nextIndex: number; isRepeat: boolean }> {
  return database.transaction(async (transaction) => {
    const document = await findUploadTarget(transaction, actor, documentId, { forUpdate: true });
    if (!document) throw new ApiError('forbidden');
    const earlierUpload = await findUpload(transaction, documentId, received.file.sha256);
    if (earlierUpload) return { nextIndex: earlierUpload.nextIndex, isRepeat: true };

    await confirmPendingFile(transaction, getOriginalLocation(received.file).key);
    const attachment = { ...received, document, index, rotation };
    return { nextIndex: await attachFile(transaction, actor, attachment), isRepeat: false };
  });
}

async function acceptNewFile(
  dependencies: Dependencies,
  actor: Actor,
  input: UploadInput,
): Promise<number> {
  const { database, fileStore } = dependencies;
  const received = await receiveFile(dependencies, actor.businessId, input.body);
  const location = getOriginalLocation(received.file);

  try {
    const { nextIndex, isRepeat } = await commitUpload(dependencies, actor, input, received);
    if (isRepeat) await fileStore.deleteFile(location);
    return nextIndex;
  } catch (error) {
    // After any other error, such as a lost connection, the commit may have succeeded.
    if (!(error instanceof ApiError)) throw error;
    await fileStore.deleteFile(location);
    // A concurrent repeat may have completed the document, and so hidden it from its uploader.
    const earlierUpload = await findUpload(database, input.documentId, input.body.sha256);
    if (earlierUpload?.uploadedBy === actor.id) return earlierUpload.nextIndex;
    throw error;
  }
}

/** Adds one file to a document. The original is durable before this resolves. */
export async function uploadFile(
  dependencies: Dependencies,
  actor: Actor,
  input: UploadInput,
): Promise<{ nextIndex: number }> {
  const { database } = dependencies;
  // In this order, so that a document hidden by a concurrent repeat has its upload row.
  const document = await findUploadTarget(database, actor, input.documentId);
  const earlierUpload = await findUpload(database, input.documentId, input.body.sha256);
  if (!document && earlierUpload?.uploadedBy !== actor.id) throw new ApiError('forbidden');
  if (!earlierUpload) return { nextIndex: await acceptNewFile(dependencies, actor, input) };

  // Acknowledging other bytes under a known hash would let the client delete an unsaved page.
  await verifyUploadBody(input.body);
  return { nextIndex: earlierUpload.nextIndex };
}
