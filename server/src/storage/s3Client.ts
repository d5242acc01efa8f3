import { createHash } from 'node:crypto';
import { AwsV4Signer } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';
import { ObjectNotFoundError, StoreUnavailableError } from './objectStore';

/** Until the response headers. `fetch` has its own timeout for a stalled response body. */
const REQUEST_TIMEOUT_MS = 60_000;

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

function buildUrl(bucketUrl: string, { key, query = {} }: S3Request): string {
  const url = new URL(key === undefined ? bucketUrl : `${bucketUrl}/${key}`);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  return url.href;
}

export function throwConnectionError(cause: unknown): never {
  throw new StoreUnavailableError('The connection to the S3 store failed', { cause });
}

async function readXml(response: Response): Promise<unknown> {
  return xmlParser.parse(await response.text().catch(throwConnectionError));
}

function createResponseError({ method, key }: S3Request, status: number, document: unknown): Error {
  const code = errorDocumentSchema.safeParse(document).data?.Error.Code;
  // A missing bucket and a misrouted proxy also answer 404, and neither means that a file is lost.
  if (code === 'NoSuchKey' && key !== undefined) return new ObjectNotFoundError(key);
  return new StoreUnavailableError(`S3 ${method} failed with status=${status} code=${code}`);
}

/** Returns a 2xx response, whose body the caller must consume. Does not retry. */
export async function openS3Response(settings: S3Settings, request: S3Request): Promise<Response> {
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
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(url, {
    method,
    headers,
    body,
    redirect: 'error',
    signal: controller.signal,
  })
    .catch(throwConnectionError)
    .finally(() => clearTimeout(timer));
  if (!response.ok) throw createResponseError(request, response.status, await readXml(response));
  return response;
}

/** Returns the response's headers and its parsed XML body. */
export async function sendS3Request(
  settings: S3Settings,
  request: S3Request,
): Promise<{ headers: Headers; document: unknown }> {
  const response = await openS3Response(settings, request);
  const document = await readXml(response);
  // CompleteMultipartUpload can report an error with status 200.
  if (errorDocumentSchema.safeParse(document).success) {
    throw createResponseError(request, response.status, document);
  }
  return { headers: response.headers, document };
}
