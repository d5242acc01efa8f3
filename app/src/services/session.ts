import type { CurrentMember } from '@drawerful/contract';
import type { Api } from '../api';
import { ApiError, hasErrorCode, NetworkError } from '../api/errors';
import type { Device } from '../device';
import { createEmitter } from './emitter';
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
  signOut(): Promise<void>;
  /** Deletes the token and the caches from this device. Upload jobs are kept. */
  clear(): Promise<void>;
}

interface SessionOptions {
  api: Pick<Api, 'auth' | 'client'>;
  device: Pick<Device, 'recordStore' | 'settingsStore' | 'tokenStore'>;
  /** Called before the state changes to another account or business, or to signed out. */
  onScopeEnd(): void;
}

/** Returns the record-store scope: one server, account and business. */
export function buildScope(serverUrl: string, member: CurrentMember): string {
  return [serverUrl, member.id, member.businessId].join('|');
}

export function createSession({ api, device, onScopeEnd }: SessionOptions): Session {
  const { recordStore, settingsStore, tokenStore } = device;
  const { emit, subscribe } = createEmitter();
  let state: SessionState = { status: 'loading', member: null };
  // Incremented with each token change, to discard responses that belong to an earlier token.
  let tokenVersion = 0;

  function getScope({ member }: SessionState): string | null {
    return member && buildScope(api.client.serverUrl, member);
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
    const member = await api.auth.getSessionMember();
    if (requestTokenVersion !== tokenVersion) return;
    await (member ? setMember(member) : clear());
  }

  async function revalidate(): Promise<void> {
    try {
      await refreshMember();
    } catch (error) {
      if (!(error instanceof NetworkError || error instanceof ApiError)) throw error;
    }
  }

  async function restore(): Promise<void> {
    try {
      setToken(await tokenStore.readToken());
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
    await tokenStore.writeToken(token);
    // Read back, because a cookie-backed store keeps the token away from JavaScript.
    setToken(await tokenStore.readToken());
    await refreshMember();
  }

  async function signOut(): Promise<void> {
    try {
      await api.auth.logOut();
    } catch (error) {
      // Only the server can delete an HttpOnly cookie, so that session would stay usable.
      const isCookieSession = (await tokenStore.readToken()) === null;
      if (isCookieSession && !hasErrorCode(error, 'unauthenticated')) throw error;
    }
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
    clear,
  };
}
