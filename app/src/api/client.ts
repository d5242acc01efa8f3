import type { Endpoint } from '@drawerful/contract';
import axios from 'axios';
import type * as z from 'zod';
import { createEmitter } from '../services/emitter';
import { createApiError, NetworkError, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

type SchemaInput<Schema> = Schema extends z.ZodType ? z.input<Schema> : never;

export type RequestBody<E extends Endpoint> = SchemaInput<E['body']>;
export type RequestQuery<E extends Endpoint> = SchemaInput<E['query']>;
export type ResponseBody<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : undefined;

interface UrlInput<E extends Endpoint> {
  params?: SchemaInput<E['params']>;
  query?: RequestQuery<E>;
}

interface RequestInput<E extends Endpoint> extends UrlInput<E> {
  body?: RequestBody<E>;
  signal?: AbortSignal;
}

/** A request that the server answered with 403. */
export interface AccessDenial {
  method: Endpoint['method'];
  /** The `id` parameter of the request's path, if it has one. */
  itemId: string | undefined;
  error: ApiError;
}

export interface ApiClient {
  serverUrl: string;
  /** Rejects with `ApiError` on an error status and with `NetworkError` on no response. */
  request<E extends Endpoint>(endpoint: E, input?: RequestInput<E>): Promise<ResponseBody<E>>;
  /** Returns an absolute URL, for images and file transfers that bypass `request`. */
  buildUrl<E extends Endpoint>(endpoint: E, input?: UrlInput<E>): string;
  /** Returns no headers when the token is in a cookie. */
  getAuthHeaders(): Record<string, string>;
  setToken(token: string | null): void;
  /** Calls `listener` when the server rejects the session. Returns the unsubscribe function. */
  subscribeToUnauthenticated(listener: () => void): () => void;
  /** Calls `listener` on each 403, before the request rejects. Returns the unsubscribe function. */
  subscribeToAccessDenied(listener: (denial: AccessDenial) => void): () => void;
}

function interpolatePath(path: string, params: object = {}): string {
  return Object.entries(params).reduce(
    (result, [name, value]) => result.replace(`:${name}`, encodeURIComponent(String(value))),
    path,
  );
}

function getItemId(params: object = {}): string | undefined {
  return 'id' in params ? String(params.id) : undefined;
}

export function createApiClient(serverUrl: string): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // React Native defaults to true, which would copy the token into the system's cookie store.
    // A browser sends same-origin cookies regardless.
    withCredentials: false,
  });
  const unauthenticatedEmitter = createEmitter();
  const accessDeniedEmitter = createEmitter<[AccessDenial]>();
  let authHeaders: Record<string, string> = {};

  async function request<E extends Endpoint>(
    endpoint: E,
    { params, query, body, signal }: RequestInput<E> = {},
  ): Promise<ResponseBody<E>> {
    const headers = authHeaders;
    try {
      const response = await http.request<ResponseBody<E>>({
        method: endpoint.method,
        url: interpolatePath(endpoint.path, params),
        params: query,
        data: body,
        headers,
        signal,
      });
      return response.data;
    } catch (error) {
      if (!axios.isAxiosError(error) || signal?.aborted) throw error;
      if (!error.response) throw new NetworkError();
      const apiError = createApiError(error.response.status, error.response.data);
      // A late 401 or 403 for an earlier session must not affect the current one.
      const isCurrentSession = headers === authHeaders;
      if (apiError.code === 'unauthenticated' && isCurrentSession) {
        unauthenticatedEmitter.emit();
      }
      if (apiError.status === 403 && isCurrentSession) {
        const itemId = getItemId(params);
        accessDeniedEmitter.emit({ method: endpoint.method, itemId, error: apiError });
      }
      throw apiError;
    }
  }

  return {
    serverUrl,
    request,
    buildUrl: (endpoint, { params, query } = {}) =>
      http.getUri({ url: interpolatePath(endpoint.path, params), params: query }),
    getAuthHeaders: () => authHeaders,
    setToken(token) {
      authHeaders = token === null ? {} : { Authorization: `Bearer ${token}` };
    },
    subscribeToUnauthenticated: unauthenticatedEmitter.subscribe,
    subscribeToAccessDenied: accessDeniedEmitter.subscribe,
  };
}
