import { parseCookie } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import { SESSION_IDLE_TIMEOUT_MS } from '../accounts/sessions';
import type { Settings } from '../settings';

const COOKIE_NAME = 'drawerful_session';

function getCookieOptions({ publicUrl }: Settings): CookieOptions {
  // "strict" suits mailed links too: the page is static, and its own API calls are same-site.
  return { httpOnly: true, sameSite: 'strict', secure: publicUrl.startsWith('https:') };
}

export function readSessionCookie(request: Request): string | undefined {
  return parseCookie(request.headers.cookie ?? '')[COOKIE_NAME];
}

export function setSessionCookie(response: Response, settings: Settings, token: string): void {
  response.cookie(COOKIE_NAME, token, {
    ...getCookieOptions(settings),
    maxAge: SESSION_IDLE_TIMEOUT_MS,
  });
}

export function clearSessionCookie(response: Response, settings: Settings): void {
  response.clearCookie(COOKIE_NAME, getCookieOptions(settings));
}
