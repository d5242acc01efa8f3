import escapeHtml from 'escape-html';
import * as z from 'zod';
import { isValidObjectKey } from './objectStore';
import { sendS3Request, type S3Settings } from './s3Client';

/** S3's minimum for every part but the last. */
export const PART_BYTES = 5 * 1024 * 1024;

const createdUploadSchema = z.object({
  InitiateMultipartUploadResult: z.object({ UploadId: z.string() }),
});
const completedUploadSchema = z.object({
  CompleteMultipartUploadResult: z.object({ ETag: z.string() }),
});
const uploadListSchema = z.object({
  ListMultipartUploadsResult: z.object({
    Upload: z
      .array(
        z.object({ Key: z.string(), UploadId: z.string(), Initiated: z.coerce.date().optional() }),
      )
      .default([]),
  }),
});
const firstPartSchema = z.object({
  ListPartsResult: z.object({ Part: z.object({ LastModified: z.coerce.date() }).optional() }),
});

type Part = Buffer<ArrayBuffer>;

/** Yields parts of exactly `PART_BYTES`, as Cloudflare R2 requires, then any remainder. */
async function* splitIntoParts(
  content: AsyncIterable<Uint8Array>,
): AsyncGenerator<Part, undefined> {
  let chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of content) {
    chunks.push(chunk);
    byteCount += chunk.length;
    while (byteCount >= PART_BYTES) {
      const bytes = Buffer.concat(chunks);
      // Copied, so that the remainder does not keep the whole part in memory.
      chunks = [Buffer.from(bytes.subarray(PART_BYTES))];
      byteCount -= PART_BYTES;
      yield bytes.subarray(0, PART_BYTES);
    }
  }
  if (byteCount > 0) yield Buffer.concat(chunks);
}

async function abortUpload(settings: S3Settings, key: string, uploadId: string): Promise<void> {
  await sendS3Request(settings, { method: 'DELETE', key, query: { uploadId } });
}

async function uploadParts(
  settings: S3Settings,
  key: string,
  firstPart: Part,
  remainingParts: AsyncIterable<Part>,
): Promise<void> {
  const created = await sendS3Request(settings, { method: 'POST', key, query: { uploads: '' } });
  const uploadId = createdUploadSchema.parse(created.document).InitiateMultipartUploadResult
    .UploadId;
  const partElements: string[] = [];

  async function uploadPart(body: Part): Promise<void> {
    const partNumber = String(partElements.length + 1);
    const query = { uploadId, partNumber };
    const { headers } = await sendS3Request(settings, { method: 'PUT', key, query, body });
    const etag = escapeHtml(headers.get('etag'));
    partElements.push(`<Part><PartNumber>${partNumber}</PartNumber><ETag>${etag}</ETag></Part>`);
  }

  try {
    await uploadPart(firstPart);
    for await (const part of remainingParts) await uploadPart(part);
    const body = `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`;
    const completed = await sendS3Request(settings, {
      method: 'POST',
      key,
      query: { uploadId },
      body,
    });
    // S3 sends status 200 before it assembles the object, so only the body confirms it.
    completedUploadSchema.parse(completed.document);
  } catch (error) {
    // If the abort fails too, `abortStaleUploads` repeats it later.
    await Promise.allSettled([abortUpload(settings, key, uploadId)]);
    throw error;
  }
}

/** Holds one part in memory at a time. The object appears only after `content` has ended. */
export async function uploadObject(
  settings: S3Settings,
  key: string,
  content: AsyncIterable<Uint8Array>,
): Promise<void> {
  const parts = splitIntoParts(content);
  try {
    const { value: firstPart = Buffer.alloc(0) } = await parts.next();
    if (firstPart.length < PART_BYTES) {
      await sendS3Request(settings, { method: 'PUT', key, body: firstPart });
    } else {
      await uploadParts(settings, key, firstPart, parts);
    }
  } finally {
    await parts.return(undefined);
  }
}

async function getFirstPartTime(
  settings: S3Settings,
  key: string,
  uploadId: string,
): Promise<Date | undefined> {
  const query = { uploadId, 'max-parts': '1' };
  const { document } = await sendS3Request(settings, { method: 'GET', key, query });
  return firstPartSchema.parse(document).ListPartsResult.Part?.LastModified;
}

/** Aborts the multipart uploads older than `minAgeMs`, up to S3's page size of 1,000 a call. */
export async function abortStaleUploads(settings: S3Settings, minAgeMs: number): Promise<void> {
  const { document } = await sendS3Request(settings, { method: 'GET', query: { uploads: '' } });
  const uploads = uploadListSchema.parse(document).ListMultipartUploadsResult.Upload;
  for (const { Key: key, UploadId: uploadId, Initiated: initiatedAt } of uploads) {
    if (!isValidObjectKey(key)) continue;
    // SeaweedFS omits `Initiated`.
    const startedAt = initiatedAt ?? (await getFirstPartTime(settings, key, uploadId));
    if (startedAt && Date.now() - startedAt.getTime() >= minAgeMs) {
      await abortUpload(settings, key, uploadId);
    }
  }
}
