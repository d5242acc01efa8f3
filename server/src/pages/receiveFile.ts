import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Dependencies } from '../dependencies';
import type { FileLocation } from '../storage/fileStore';
import { writePendingFile } from '../storage/pendingFiles';
import type { FileInspection, Size } from './decoder/types';
import { getOriginalLocation } from './originals';
import type { FileRow } from './tables';
import { openUploadStream, type UploadBody, type UploadStream } from './uploadStream';

/** A body up to this size is held in memory, so that it is inspected while it is being flushed. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** An original that is durable in the file store but not yet in the database. */
export interface ReceivedFile {
  file: FileRow;
  pageSizes: Size[];
}

type StoreResult = FileInspection & { keyVersion: number };

async function storeBuffered(
  dependencies: Dependencies,
  location: FileLocation,
  { mediaType, content }: UploadStream,
): Promise<StoreResult> {
  const chunks: Promise<Buffer[]> = Readable.from(content).toArray();

  async function* yieldChunks(): AsyncGenerator<Buffer> {
    yield* await chunks;
  }

  async function inspectChunks(): Promise<FileInspection> {
    const bytes = Buffer.concat(await chunks);
    const file = { mediaType, byteCount: bytes.length, loadBytes: async () => bytes };
    return dependencies.decoder.inspectFile(file);
  }

  // The write prepares its file and cipher while the body is still arriving.
  const inspection = inspectChunks();
  const write = writePendingFile(dependencies, location, yieldChunks());
  // Both settle before either throws, so that the caller's cleanup cannot precede the write.
  await Promise.allSettled([inspection, write]);
  return { ...(await inspection), ...(await write) };
}

async function storeStreamed(
  dependencies: Dependencies,
  location: FileLocation,
  { mediaType, content, getByteCount }: UploadStream,
): Promise<StoreResult> {
  const { keyVersion } = await writePendingFile(dependencies, location, content);
  const inspection = await dependencies.decoder.inspectFile({
    mediaType,
    byteCount: getByteCount(),
    loadBytes: () => dependencies.fileStore.readFile(location),
  });
  return { ...inspection, keyVersion };
}

/** Validates, encrypts and stores an upload. If it throws, nothing remains stored. */
export async function receiveFile(
  dependencies: Dependencies,
  businessId: string,
  body: UploadBody,
): Promise<ReceivedFile> {
  const stream = await openUploadStream(body);
  const id = randomUUID();
  const location = getOriginalLocation({ id, businessId });
  const isSmall = (body.declaredByteCount ?? Infinity) <= MAX_BUFFERED_BYTES;

  try {
    const { keyVersion, needsPassword, pageSizes } = isSmall
      ? await storeBuffered(dependencies, location, stream)
      : await storeStreamed(dependencies, location, stream);
    const file: FileRow = {
      id,
      businessId,
      mediaType: stream.mediaType,
      byteCount: stream.getByteCount(),
      sha256: body.sha256,
      pageCount: pageSizes.length,
      needsPassword,
      keyVersion,
      createdAt: dependencies.clock.now(),
    };
    return { file, pageSizes };
  } catch (error) {
    await dependencies.fileStore.deleteFile(location);
    throw error;
  }
}
