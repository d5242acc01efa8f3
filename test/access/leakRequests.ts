import type { Endpoint } from '@drawerful/contract';
import type { ApiClient, ApiResponse } from '../helpers/apiClient';
import { readZip } from '../helpers/exports';
import { computeSha256 } from '../helpers/files';

export interface RequestInput {
  params?: Record<string, string | number>;
  query?: Record<string, string>;
  body?: unknown;
  /** Replaces the viewer's client. */
  client?: ApiClient;
}

export type RecordedResponse = Pick<ApiResponse, 'status' | 'body'>;

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+Z?/g;
const RANDOM_FIELD_NAMES = ['email', 'token', 'code', 'link', 'nextCursor'];

/** Returns each CSV's text and each PDF's hash by path, so that a ZIP can be searched and compared. */
function describeZip(zip: Buffer) {
  return Object.entries(readZip(zip)).map(([path, content]) => ({
    path,
    content: path.endsWith('.csv') ? content.toString() : computeSha256(content),
  }));
}

/** Sends one request to `endpoint`. A binary body is sent with its hash. */
async function callEndpoint(
  viewer: ApiClient,
  endpoint: Endpoint,
  { params = {}, query, body, client = viewer }: RequestInput,
): Promise<RecordedResponse> {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) => String(params[name]));
  const url = `${path}?${new URLSearchParams(query)}`;
  const headers = body instanceof Uint8Array ? { 'x-sha256': computeSha256(body) } : undefined;
  const response = await client.sendRequest(endpoint.method, url, body, headers);
  const isZip = response.headers.get('content-type') === 'application/zip';
  return { status: response.status, body: isZip ? describeZip(response.body) : response.body };
}

/** Calls `endpoint` and follows each `nextCursor`. Returns one response per page. */
export async function fetchAllPages(viewer: ApiClient, endpoint: Endpoint, input: RequestInput) {
  let response = await callEndpoint(viewer, endpoint, input);
  const responses = [response];
  while (response.body?.nextCursor) {
    const query = { ...input.query, cursor: response.body.nextCursor };
    response = await callEndpoint(viewer, endpoint, { ...input, query });
    responses.push(response);
  }
  return responses;
}

function maskRandomField(name: string, value: unknown) {
  return RANDOM_FIELD_NAMES.includes(name) && typeof value === 'string' ? `<${name}>` : value;
}

/**
 * Replaces the values that differ between two identically built businesses. Ids are numbered in
 * order of appearance, so equal ids stay equal. An error body is left unchanged.
 */
export function normalizeResponse({ status, body }: RecordedResponse): RecordedResponse {
  if (status >= 400 || body === undefined) return { status, body };
  if (Buffer.isBuffer(body)) return { status, body: computeSha256(body) };

  const json = JSON.stringify(body, maskRandomField);
  const distinctIds = [...new Set(json.match(UUID_PATTERN))];
  const normalizedJson = json
    .replace(UUID_PATTERN, (id) => `<id ${distinctIds.indexOf(id)}>`)
    .replace(TIMESTAMP_PATTERN, '<timestamp>');
  return { status, body: JSON.parse(normalizedJson) };
}
