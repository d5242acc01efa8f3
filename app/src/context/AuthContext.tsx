import type { CurrentMember } from '@drawerful/contract';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import type { Api } from '../api';
import type { UpdateMemberBody } from '../api/services/accountApi';
import type { EmailCodeBody, LogInBody, SignUpBody } from '../api/services/authApi';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useSignOutRetry } from '../hooks/useSignOutRetry';
import { buildScope, createSession, type Session, type SessionState } from '../services/session';
import { useApi } from './ApiContext';
import { useDevice } from './DeviceContext';

interface AuthActions {
  signUp(body: SignUpBody): Promise<void>;
  signIn(body: LogInBody): Promise<void>;
  signInWithCode(body: EmailCodeBody): Promise<void>;
  signOut(): Promise<void>;
  createBusiness(name: string): Promise<void>;
  updateMember(body: UpdateMemberBody): Promise<void>;
  /** Fetches the member again; signs out if the server no longer accepts the session. */
  refreshMember(): Promise<void>;
}

type Auth = SessionState & AuthActions;

const AuthContext = createContext<Auth | null>(null);

function createAuthActions(api: Api, session: Session): AuthActions {
  async function startSession(requestToken: () => Promise<{ token: string }>): Promise<void> {
    await session.sendPendingSignOut();
    const { token } = await requestToken();
    await session.start(token);
  }

  return {
    signUp: (body) => startSession(() => api.auth.signUp(body)),
    signIn: (body) => startSession(() => api.auth.logIn(body)),
    signInWithCode: (body) => startSession(() => api.auth.logInWithCode(body)),
    signOut: session.signOut,
    async createBusiness(name) {
      await api.cabinet.createBusiness(name);
      await session.refreshMember();
    },
    async updateMember(body) {
      const member = await api.account.updateCurrentMember(body);
      // The session can end while the request is in flight.
      if (session.getState().member?.id === member.id) await session.setMember(member);
    },
    refreshMember: session.revalidate,
  };
}

export function AuthProvider({ children }: PropsWithChildren): ReactElement {
  const api = useApi();
  const device = useDevice();
  const queryClient = useQueryClient();
  const session = useMemo(
    () =>
      createSession({
        api,
        device,
        onScopeEnd() {
          queryClient.clear();
          device.notifications?.cancelAll().catch(console.warn);
          device.clearPageCache?.().catch(console.warn);
        },
      }),
    [api, device, queryClient],
  );
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const isSignedIn = state.status === 'signedIn';
  useSignOutRetry(session, state.status === 'signedOut');

  useEffect(() => {
    void session.restore();
    return api.client.subscribeToUnauthenticated(() => void session.clear());
  }, [api, session]);

  // A 403 can mean that the member's role has changed, or that the member was removed.
  useEffect(
    () => api.client.subscribeToAccessDenied(() => void session.revalidate()),
    [api, session],
  );

  useEffect(() => {
    const syncSessionIfActive = (isActive: boolean): void => {
      if (!isActive) return;
      if (isSignedIn) void session.revalidate();
      else session.sendPendingSignOut().catch(console.warn);
    };
    const unsubscribeFromFocus = focusManager.subscribe(syncSessionIfActive);
    const unsubscribeFromNetwork = onlineManager.subscribe(syncSessionIfActive);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }, [isSignedIn, session]);

  const actions = useMemo(() => createAuthActions(api, session), [api, session]);
  const auth = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

/** Returns the signed-in member. Only for components that are mounted while signed in. */
export function useMember(): CurrentMember {
  const { member } = useAuth();
  if (!member) throw new Error('useMember was called without a signed-in member');
  return member;
}

/** Returns the signed-in member's record-store scope. */
export function useScope(): string {
  return buildScope(useApi().client.serverUrl, useMember());
}
