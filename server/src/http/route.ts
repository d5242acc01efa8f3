import type { Endpoint } from '@drawerful/contract';
import type { Request, Response } from 'express';
import type * as z from 'zod';
import type { Actor } from '../access/actor';
import type { Session } from '../accounts/sessions';
import type { Dependencies } from '../dependencies';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** A request that has passed its endpoint's access level and schemas. */
export interface RouteContext<E extends Endpoint> {
  dependencies: Dependencies;
  session: E['access'] extends 'public' ? undefined : Session;
  actor: E['access'] extends 'member' | 'owner' ? Actor : undefined;
  params: Parsed<E['params']>;
  query: Parsed<E['query']>;
  headers: Parsed<E['headers']>;
  body: Parsed<E['body']>;
  request: Request;
  response: Response;
}

/** Returns the JSON body. A handler for another media type writes to `response` itself. */
export type RouteHandler<E extends Endpoint> = (
  context: RouteContext<E>,
) => E['response'] extends z.ZodType ? Promise<z.output<E['response']>> : Promise<void>;

export interface Route {
  endpoint: Endpoint;
  handler: (context: never) => Promise<unknown>;
}

export function defineRoute<E extends Endpoint>(endpoint: E, handler: RouteHandler<E>): Route {
  return { endpoint, handler };
}
