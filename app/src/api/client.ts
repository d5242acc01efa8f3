import { routes, type Endpoints, type OperationId, type Route } from '@drawerful/contract';
import axios from 'axios';
import type * as z from 'zod';
import { createEmitter } from '../services/emitter';
import { createApiError, NetworkError, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

type SchemaInput<E, Part extends string> =
  E extends Record<Part, z.ZodType<unknown, infer Input extends object>> ? Input : never;
type ResponseOutput<E> = E extends { response: z.ZodType<infer Output> } ? Output : undefined;

export type RequestBody<Id extends OperationId> = SchemaInput<Endpoints[Id], 'body'>;
export type RequestQuery<Id extends OperationId> = SchemaInput<Endpoints[Id], 'query'>;
export type ResponseBody<Id extends OperationId> = ResponseOutput<Endpoints[Id]>;

interface UrlInput<Id extends OperationId> {
  params?: SchemaInput<Endpoints[Id], 'params'>;
  query?: RequestQuery<Id>;
}

interface RequestInput<Id extends OperationId> extends UrlInput<Id> {
  body?: RequestBody<Id>;
  signal?: AbortSignal;
}

/** A request that the server answered with 403. */
export interface AccessDenial {
  method: Route['method'];
  /** The `id` parameter of the request's path, if it has one. */
  itemId: string | undefined;
  error: ApiError;
}

export interface ApiClient {
  serverUrl: string;
  /** Rejects with `ApiError` on an error status and with `NetworkError` if the API does not answer. */
  request<Id extends OperationId>(
    operationId: Id,
    input?: RequestInput<Id>,
  ): Promise<ResponseBody<Id>>;
  /** Returns an absolute URL, for images and file transfers that bypass `request`. */
  buildUrl<Id extends OperationId>(operationId: Id, input?: UrlInput<Id>): string;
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

function formatQueryString(query: object = {}): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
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
    // By default a browser request first waits for a read of the XSRF cookie, which is not used.
    withXSRFToken: false,
  });
  const unauthenticatedEmitter = createEmitter();
  const accessDeniedEmitter = createEmitter<[AccessDenial]>();
  let authHeaders: Record<string, string> = {};

  async function request<Id extends OperationId>(
    operationId: Id,
    { params, query, body, signal }: RequestInput<Id> = {},
  ): Promise<ResponseBody<Id>> {
    const { method, path } = routes[operationId];
    const headers = authHeaders;
    try {
      const response = await http.request<ResponseBody<Id>>({
        method,
        url: interpolatePath(path, params),
        params: query,
        data: body,
        headers,
        signal,
      });
      // axios returns a body that is not JSON as text. A captive portal sends one with status 200.
      if (typeof response.data === 'string' && response.data !== '') throw new NetworkError();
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
        accessDeniedEmitter.emit({ method, itemId, error: apiError });
      }
      throw apiError;
    }
  }

  return {
    serverUrl,
    request,
    buildUrl: (operationId, { params, query } = {}) =>
      serverUrl + interpolatePath(routes[operationId].path, params) + formatQueryString(query),
    getAuthHeaders: () => authHeaders,
    setToken(token) {
      authHeaders = token === null ? {} : { Authorization: `Bearer ${token}` };
    },
    subscribeToUnauthenticated: unauthenticatedEmitter.subscribe,
    subscribeToAccessDenied: accessDeniedEmitter.subscribe,
  };
}
