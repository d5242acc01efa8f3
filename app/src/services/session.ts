import type { CurrentMember } from '@drawerful/contract';
import type { Api } from '../api';
import { ApiError, NetworkError } from '../api/errors';
import type { Device } from '../device';
import { createEmitter } from './emitter';
import { createPendingSignOut, type SignOutDevice } from './pendingSignOut';
import { createRecordCache } from './recordCache';

const MEMBER_KEY = 'session.member';

export type SessionState =
  | { status: 'loading'; member: null }
  | { status: 'signedOut'; member: null; isUserInitiated: boolean }
  | { status: 'signedIn'; member: CurrentMember };

export interface Session {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Loads the stored token and member, so that the app opens offline, then revalidates them. */
  restore(): Promise<void>;
  start(token: string): Promise<void>;
  /** Fetches the member. Ends the session if the server no longer accepts it. */
  refreshMember(): Promise<void>;
  /** Like `refreshMember`, but keeps the current state when the server is unavailable. */
  revalidate(): Promise<void>;
  setMember(member: CurrentMember): Promise<void>;
  /** Signs out on this device even if the server is unreachable. */
  signOut(): Promise<void>;
  /** Sends a sign-out that has not reached the server. Await it before any sign-in request. */
  sendPendingSignOut(): Promise<void>;
  /** Deletes the token and the caches from this device. Upload jobs are kept. */
  clear(): Promise<void>;
}

interface SessionOptions {
  api: Pick<Api, 'auth' | 'client'>;
  device: SignOutDevice & Pick<Device, 'recordStore'>;
  /** Called before the state changes to another account or business, or to signed out. */
  onScopeEnd(): void;
}

/** Returns the record-store scope: one server, account and business. */
export function buildScope(serverUrl: string, member: CurrentMember): string {
  return [serverUrl, member.id, member.businessId].join('|');
}

/** Returns whether `scope` belongs to `accountId` on `serverUrl`, in any business. */
export function isAccountScope(scope: string, serverUrl: string, accountId: string): boolean {
  return scope.startsWith(`${serverUrl}|${accountId}|`);
}

function ignoreRequestError(error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError)) throw error;
}

export function createSession({ api, device, onScopeEnd }: SessionOptions): Session {
  const { recordStore, settingsStore, tokenStore } = device;
  const { serverUrl } = api.client;
  const { emit, subscribe } = createEmitter();
  const pendingSignOut = createPendingSignOut(api, device);
  let state: SessionState = { status: 'loading', member: null };
  // Incremented with each token change, to discard responses that belong to an earlier token.
  let tokenVersion = 0;

  function getScope({ member }: SessionState): string | null {
    return member && buildScope(serverUrl, member);
  }

  async function setState(nextState: SessionState): Promise<void> {
    const previousScope = getScope(state);
    const hasScopeEnded = previousScope !== null && previousScope !== getScope(nextState);
    if (hasScopeEnded) onScopeEnd();
    state = nextState;
    emit();
    if (hasScopeEnded) await createRecordCache(recordStore, previousScope).clearValues();
  }

  function setToken(token: string | null): void {
    tokenVersion += 1;
    api.client.setToken(token);
  }

  async function setMember(member: CurrentMember): Promise<void> {
    const memberJson = JSON.stringify(member);
    if (memberJson === JSON.stringify(state.member)) return;
    await Promise.all([
      settingsStore.setItem(MEMBER_KEY, memberJson),
      setState({ status: 'signedIn', member }),
    ]);
  }

  async function clear({ isUserInitiated = false } = {}): Promise<void> {
    setToken(null);
    await Promise.all([
      tokenStore.clearToken(),
      settingsStore.removeItem(MEMBER_KEY),
      setState({ status: 'signedOut', member: null, isUserInitiated }),
    ]);
  }

  async function refreshMember(): Promise<void> {
    const requestTokenVersion = tokenVersion;
    if (await pendingSignOut.isPending()) {
      if (state.status !== 'signedOut') await clear();
      return pendingSignOut.sendSignOut();
    }
    const member = await api.auth.getSessionMember();
    if (requestTokenVersion !== tokenVersion) return;
    await (member ? setMember(member) : clear());
  }

  function revalidate(): Promise<void> {
    return refreshMember().catch(ignoreRequestError);
  }

  async function restore(): Promise<void> {
    try {
      setToken(await tokenStore.readToken(serverUrl));
      const memberJson = await settingsStore.getItem(MEMBER_KEY);
      if (memberJson) await setMember(JSON.parse(memberJson) as CurrentMember);
      await revalidate();
    } finally {
      if (state.status === 'loading') {
        await setState({ status: 'signedOut', member: null, isUserInitiated: false });
      }
    }
  }

  async function start(token: string): Promise<void> {
    await tokenStore.writeToken(token, serverUrl);
    // Read back, because a cookie-backed store keeps the token away from JavaScript.
    setToken(await tokenStore.readToken(serverUrl));
    await refreshMember();
  }

  async function signOut(): Promise<void> {
    await pendingSignOut.recordSignOut();
    await pendingSignOut.sendSignOut().catch(ignoreRequestError);
    await clear({ isUserInitiated: true });
  }

  return {
    getState: () => state,
    subscribe,
    restore,
    start,
    refreshMember,
    revalidate,
    setMember,
    signOut,
    sendPendingSignOut: pendingSignOut.sendSignOut,
    clear,
  };
}
