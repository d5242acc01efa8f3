import type * as z from 'zod';

/** Who may call an endpoint: anyone, a signed-in account, a business's member, or its owner. */
export type AccessLevel = 'public' | 'account' | 'member' | 'owner';

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/documents/:id`. */
  path: string;
}

/** One operation of the API. The server's router, the app's services and OpenAPI all use this. */
export interface Endpoint extends Route {
  summary: string;
  access: AccessLevel;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** The request body is a file's bytes, with any content type, and is not parsed. */
  hasBinaryBody?: true;
  /** The success status. Defaults to 200. */
  status?: number;
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  responseMediaType?: string;
}
