import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from './apiError';

const parseJson = promisify(express.json({ limit: '256kb' }));

/** Reads the JSON body. A request without one gives `{}`, so validation names a missing field. */
export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  if (request.headers['content-type'] && request.is('json') === false) {
    throw new ApiError('invalid_request', { message: 'Send this request as application/json.' });
  }
  try {
    await parseJson(request, response);
  } catch (error) {
    throw (error as { type?: string }).type === 'entity.too.large'
      ? new ApiError('request_too_large')
      : new ApiError('invalid_request', { message: "This request isn't valid JSON." });
  }
  return request.body ?? {};
}
