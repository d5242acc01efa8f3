import type { Endpoint, ErrorCode } from '@drawerful/contract';
import type { Request } from 'express';
import type * as z from 'zod';
import type { Store, StoredMember } from './store';

type SchemaOutput<Schema> = Schema extends z.ZodType ? z.output<Schema> : unknown;

interface RouteContext<E extends Endpoint> {
  store: Store;
  /** The bearer token; empty if the request has none. */
  token: string;
  member: E['access'] extends 'public' ? StoredMember | undefined : StoredMember;
  params: SchemaOutput<E['params']>;
  query: SchemaOutput<E['query']>;
  headers: SchemaOutput<E['headers']>;
  body: E['hasBinaryBody'] extends true ? Buffer : SchemaOutput<E['body']>;
}

export interface FakeRoute {
  endpoint: Endpoint;
  handleRequest(store: Store, token: string, request: Request): unknown;
}

export class FakeApiError extends Error {
  constructor(readonly code: ErrorCode) {
    super(`Request refused with code=${code}`);
  }
}

function parseInput(schema: z.ZodType | undefined, input: unknown, errorCode: ErrorCode) {
  const result = schema?.safeParse(input);
  if (result?.error) throw new FakeApiError(errorCode);
  return result?.data;
}

/** Wraps `handler` in the access check and the input and response schemas of `endpoint`. */
export function defineFakeRoute<E extends Endpoint>(
  endpoint: E,
  handler: (context: RouteContext<E>) => SchemaOutput<E['response']>,
): FakeRoute {
  return {
    endpoint,
    handleRequest(store, token, request) {
      const member = store.membersByToken.get(token);
      if (endpoint.access !== 'public' && !member) throw new FakeApiError('unauthenticated');
      if (endpoint.access === 'owner' && member?.role !== 'owner') {
        throw new FakeApiError('owner_required');
      }
      const result = handler({
        store,
        token,
        member,
        params: parseInput(endpoint.params, request.params, 'forbidden'),
        query: parseInput(endpoint.query, request.query, 'invalid_request'),
        headers: parseInput(endpoint.headers, request.headers, 'invalid_request'),
        body: endpoint.hasBinaryBody
          ? request.body
          : parseInput(endpoint.body, request.body, 'invalid_request'),
      } as RouteContext<E>);
      // Parsing also strips the store's private fields, such as `password`.
      return endpoint.response?.parse(result);
    },
  };
}
