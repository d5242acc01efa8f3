import { createHash } from 'node:crypto';
import { MAX_FILE_BYTES, type MediaType } from '@drawerful/contract';
import { ApiError } from '../http/apiError';
import { detectMediaType, FILE_HEAD_BYTES } from './mediaType';

export interface UploadBody {
  /** Never closed by its readers, so that the route can drain the remainder after a refusal. */
  chunks: AsyncIterator<Buffer>;
  /** The Content-Length; undefined for a chunked request. */
  declaredByteCount: number | undefined;
  /** The hash that the client declared, in lower-case hex. */
  sha256: string;
}

export interface UploadStream {
  mediaType: MediaType;
  /** Throws an `ApiError` instead of ending if the body is too large or has another hash. */
  content: AsyncIterable<Buffer>;
  /** The number of bytes that `content` has yielded. */
  getByteCount(): number;
}

async function readHead(chunks: AsyncIterator<Buffer>): Promise<Buffer> {
  let head = Buffer.alloc(0);
  while (head.length < FILE_HEAD_BYTES) {
    const result = await chunks.next();
    if (result.done) break;
    head = Buffer.concat([head, result.value]);
  }
  return head;
}

/** Refuses an oversized, empty or unsupported file from its first bytes, and validates the rest. */
export async function openUploadStream(body: UploadBody): Promise<UploadStream> {
  if ((body.declaredByteCount ?? 0) > MAX_FILE_BYTES) throw new ApiError('file_too_large');
  const head = await readHead(body.chunks);
  if (head.length === 0) throw new ApiError('empty_file');
  const mediaType = await detectMediaType(head);
  if (!mediaType) throw new ApiError('unsupported_file_type');

  let byteCount = 0;
  async function* validateContent(): AsyncGenerator<Buffer> {
    const hash = createHash('sha256');
    let result: IteratorResult<Buffer> = { value: head };
    while (!result.done) {
      byteCount += result.value.length;
      if (byteCount > MAX_FILE_BYTES) throw new ApiError('file_too_large');
      hash.update(result.value);
      yield result.value;
      result = await body.chunks.next();
    }
    if (hash.digest('hex') !== body.sha256) throw new ApiError('hash_mismatch');
  }

  return { mediaType, content: validateContent(), getByteCount: () => byteCount };
}

/** Reads `chunks` to the end and discards them. */
export async function drainChunks(chunks: AsyncIterator<Buffer>): Promise<void> {
  let result = await chunks.next();
  while (!result.done) result = await chunks.next();
}

/** Throws what `openUploadStream` and its content would, without keeping any bytes. */
export async function verifyUploadBody(body: UploadBody): Promise<void> {
  const { content } = await openUploadStream(body);
  await drainChunks(content[Symbol.asyncIterator]());
}
