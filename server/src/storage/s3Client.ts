import { createHash } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';
import { ObjectNotFoundError, StoreUnavailableError } from './objectStore';

/** Until the response headers. `fetch` has its own timeout for a stalled response body. */
const REQUEST_TIMEOUT_MS = 60_000;
const RETRY_DELAYS_MS = [50, 400];
/** These can arrive with status 200 or 400. */
const TRANSIENT_ERROR_CODES = new Set(['InternalError', 'RequestTimeout', 'SlowDown']);

const errorDocumentSchema = z.object({ Error: z.object({ Code: z.string() }) });
const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: (elementName) => elementName === 'Upload',
});

export interface S3Settings {
  /** Path-style or virtual-hosted, without a trailing slash. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface S3Request {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  /** Omitted for a request on the bucket. */
  key?: string;
  query?: Record<string, string | undefined>;
  body?: Buffer<ArrayBuffer> | string;
}

class TransientStoreError extends StoreUnavailableError {}

function buildUrl(bucketUrl: string, { key, query = {} }: S3Request): string {
  const url = new URL(key === undefined ? bucketUrl : `${bucketUrl}/${key}`);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  return url.href;
}

export function throwConnectionError(cause: unknown): never {
  throw new TransientStoreError('The connection to the S3 store failed', { cause });
}

function throwTimeoutError(): never {
  throw new StoreUnavailableError(`The S3 request exceeded timeoutMs=${REQUEST_TIMEOUT_MS}`);
}

/** Returns undefined for a malformed body, such as a proxy's HTML page. */
async function readXml(response: Response): Promise<unknown> {
  const text = await response.text().catch(throwConnectionError);
  try {
    return xmlParser.parse(text);
  } catch {
    return undefined;
  }
}

function createResponseError({ method, key }: S3Request, status: number, document: unknown): Error {
  const code = errorDocumentSchema.safeParse(document).data?.Error.Code;
  // A missing bucket and a misrouted proxy also answer 404, and neither means that a file is lost.
  if (code === 'NoSuchKey' && key !== undefined) return new ObjectNotFoundError(key);
  const message = `S3 ${method} failed with status=${status} code=${code}`;
  const isTransient = status >= 500 || status === 429 || TRANSIENT_ERROR_CODES.has(code ?? '');
  return isTransient ? new TransientStoreError(message) : new StoreUnavailableError(message);
}

async function fetchSignedRequest(settings: S3Settings, request: S3Request): Promise<Response> {
  const { bucketUrl, ...credentials } = settings;
  const { method, body } = request;
  const bodySha256 = createHash('sha256')
    .update(body ?? '')
    .digest('hex');
  const { url, headers } = await new AwsV4Signer({
    ...credentials,
    service: 's3',
    method,
    url: buildUrl(bucketUrl, request),
    headers: { 'x-amz-content-sha256': bodySha256 },
  }).sign();

  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  // A redirect is not followed. Its body has the error code, such as that of a wrong region.
  const response = await fetch(url, { method, headers, body, signal, redirect: 'manual' })
    .catch((cause: unknown) => (signal.aborted ? throwTimeoutError() : throwConnectionError(cause)))
    .finally(() => clearTimeout(timer));
  if (!response.ok) throw createResponseError(request, response.status, await readXml(response));
  return response;
}

/** S3 fails a small share of requests in normal operation, and expects its clients to retry. */
async function retryTransientErrors<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!(error instanceof TransientStoreError)) throw error;
      await delay(delayMs);
    }
  }
  return sendRequest();
}

/** Returns a 2xx response, whose body the caller must consume. */
export function openS3Response(settings: S3Settings, request: S3Request): Promise<Response> {
  return retryTransientErrors(() => fetchSignedRequest(settings, request));
}

/** Returns the response's headers and its parsed XML body. */
export function sendS3Request(
  settings: S3Settings,
  request: S3Request,
): Promise<{ headers: Headers; document: unknown }> {
  return retryTransientErrors(async () => {
    const response = await fetchSignedRequest(settings, request);
    const document = await readXml(response);
    // CompleteMultipartUpload can report an error with status 200.
    if (errorDocumentSchema.safeParse(document).success) {
      throw createResponseError(request, response.status, document);
    }
    return { headers: response.headers, document };
  });
}
