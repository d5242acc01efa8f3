import { useEffect } from 'react';
import type { Session } from '../services/session';

const RETRY_INTERVAL_MS = 3_000;

/**
 * Repeats a pending sign-out until the server has revoked the session. No event reports that an
 * unreachable server is back, and a network can report "online" before it carries a request.
 */
export function useSignOutRetry(session: Session, isSignedOut: boolean): void {
  useEffect(() => {
    if (!isSignedOut) return;
    const timer = setInterval(async () => {
      const [attempt] = await Promise.allSettled([session.sendPendingSignOut()]);
      if (attempt.status === 'fulfilled') clearInterval(timer);
    }, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSignedOut, session]);
}
