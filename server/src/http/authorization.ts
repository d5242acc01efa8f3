import type { AccessLevel } from '@drawerful/contract';
import type { Request, Response } from 'express';
import type { Actor } from '../access/actor';
import { findSession, renewSession, type Session } from '../accounts/sessions';
import type { Dependencies } from '../dependencies';
import { ApiError } from './apiError';
import { readSessionCookie, setSessionCookie } from './sessionCookie';

const SAFE_METHODS = new Set(['GET', 'HEAD']);

interface Caller {
  session?: Session;
  actor?: Actor;
}

function readBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Rejects a state-changing request unless the browser reports that our own page sent it. */
function assertSameOrigin(request: Request, publicUrl: string): void {
  const isSameOrigin =
    request.headers.origin === publicUrl || request.headers['sec-fetch-site'] === 'same-origin';
  if (!isSameOrigin && !SAFE_METHODS.has(request.method)) {
    throw new ApiError('invalid_origin', { message: `Open Drawerful at ${publicUrl} to do this.` });
  }
}

/** Returns the session of the request's bearer token or cookie, or undefined without one. */
export async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<Session | undefined> {
  const bearerToken = readBearerToken(request);
  const token = bearerToken ?? readSessionCookie(request);
  const session = token && (await findSession(dependencies, token));
  if (!session) {
    return undefined;
  }
  const usesCookie = bearerToken === undefined;
  if (usesCookie) {
    assertSameOrigin(request, dependencies.settings.publicUrl);
  }
  const wasRenewed = await renewSession(dependencies, session);
  if (wasRenewed && usesCookie) {
    setSessionCookie(response, dependencies.settings, token);
  }
  return session;
}

/** Identifies the caller, and throws unless they have the `access` level. */
export async function authorizeRequest(
  dependencies: Dependencies,
  access: AccessLevel,
  request: Request,
  response: Response,
): Promise<Caller> {
  if (access === 'public') {
    // Prevents login CSRF. Phones and scripts send no Origin header.
    if (request.headers.origin !== undefined) {
      assertSameOrigin(request, dependencies.settings.publicUrl);
    }
    return {};
  }
  const session = await authenticateRequest(dependencies, request, response);
  if (!session) {
    throw new ApiError('unauthenticated');
  }
  if (access === 'account') {
    return { session };
  }
  const { businessId, businessName, hasPassword, ...member } = session.member;
  if (businessId === null) {
    throw new ApiError('business_required');
  }
  if (access === 'owner' && member.role !== 'owner') {
    throw new ApiError('owner_required');
  }
  return { session, actor: { ...member, businessId } };
}
