import { promisify } from 'node:util';
import { endpoints, MAX_FILE_BYTES, SUGGESTION_TIMEOUT_MS } from '@drawerful/contract';
import express, { type Request, type Response } from 'express';
import { ApiError } from '../http/apiError';
import { defineRoute, type Route } from '../http/route';
import { suggestFiling } from './suggestFiling';

/** Reserved for choosing the folder and responding before the app's timeout. */
const RESPONSE_MARGIN_MS = 300;

const parseRawBody = promisify(express.raw({ type: () => true, limit: MAX_FILE_BYTES }));

/** Reads the body into memory, so that a scan that is later discarded never reaches the disk. */
async function readBinaryBody(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseRawBody(request, response);
  } catch (error) {
    const isTooLarge = (error as { type?: string }).type === 'entity.too.large';
    throw new ApiError(isTooLarge ? 'file_too_large' : 'unreadable_file');
  }
  return request.body ?? Buffer.alloc(0);
}

/** Returns a signal that aborts at the timeout, or when the client disconnects. */
function createRequestSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SUGGESTION_TIMEOUT_MS - RESPONSE_MARGIN_MS);
  response.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export const suggestionRoutes: Route[] = [
  defineRoute(
    endpoints.suggestFiling,
    ({ dependencies, actor, params, query, request, response }) =>
      suggestFiling(dependencies, actor, {
        documentId: params.id,
        readBody: () => readBinaryBody(request, response),
        rotation: query.rotation,
        signal: createRequestSignal(response),
      }),
  ),
];
