import type { Api } from '../api';
import { createApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { createAuthApi } from '../api/services/authApi';
import type { Device } from '../device';

const COOKIE_SIGN_OUT_KEY = 'session.isSignOutPending';

export type SignOutDevice = Pick<Device, 'settingsStore' | 'signedOutTokenStore' | 'tokenStore'>;

/** A sign-out that stays on the device until the server has revoked its session. */
interface PendingSignOut {
  /** Stores a sign-out for the current session. */
  recordSignOut(): Promise<void>;
  isPending(): Promise<boolean>;
  /** Resolves once no sign-out is pending. Rejects if the request fails. */
  sendSignOut(): Promise<void>;
}

function ignoreEndedSession(error: unknown): void {
  if (!hasErrorCode(error, 'unauthenticated')) throw error;
}

export function createPendingSignOut(
  api: Pick<Api, 'auth' | 'client'>,
  { settingsStore, signedOutTokenStore, tokenStore }: SignOutDevice,
): PendingSignOut {
  const { serverUrl } = api.client;
  let activeRevocation: Promise<void> | null = null;

  async function hasSignedOutCookie(): Promise<boolean> {
    return (await settingsStore.getItem(COOKIE_SIGN_OUT_KEY)) !== null;
  }

  async function revokeSession(): Promise<void> {
    const token = await signedOutTokenStore.readToken(serverUrl);
    if (token !== null) {
      // A separate client, so that no other request carries the token.
      const client = createApiClient(serverUrl);
      client.setToken(token);
      await createAuthApi(client).logOut().catch(ignoreEndedSession);
      await signedOutTokenStore.clearToken();
    } else if (await hasSignedOutCookie()) {
      await api.auth.logOut().catch(ignoreEndedSession);
      await settingsStore.removeItem(COOKIE_SIGN_OUT_KEY);
    }
  }

  return {
    async recordSignOut() {
      const token = await tokenStore.readToken(serverUrl);
      // Only the server can read or delete an HttpOnly cookie, so the browser stores a flag.
      if (token === null) await settingsStore.setItem(COOKIE_SIGN_OUT_KEY, 'true');
      else await signedOutTokenStore.writeToken(token, serverUrl);
    },

    async isPending() {
      return (await signedOutTokenStore.readToken(serverUrl)) !== null || hasSignedOutCookie();
    },

    sendSignOut() {
      // Callers share one request, because a late response would delete the next session's cookie.
      activeRevocation ??= revokeSession().finally(() => {
        activeRevocation = null;
      });
      return activeRevocation;
    },
  };
}
