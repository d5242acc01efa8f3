import { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { showSuccessToast } from '../utils/toast';
import { useApi } from './ApiContext';
import { useAuth } from './AuthContext';
import { useDevice } from './DeviceContext';

const PENDING_CODE_KEY = 'invite.pendingCode';

interface JoinFlow {
  /** The path at which the next signed-in navigator opens; undefined outside the flow. */
  initialPath: string | undefined;
  /** Stores `code`, so that Join opens with it after the next sign-in. */
  savePendingCode(code: string): Promise<void>;
  clearPendingCode(): Promise<void>;
  joinBusiness(code: string): Promise<void>;
}

const JoinFlowContext = createContext<JoinFlow | null>(null);

/**
 * Carries an invite across the navigators of the session stages. The code is persisted, because a
 * mailed sign-in link starts a new instance of the app.
 */
export function JoinFlowProvider({ children }: PropsWithChildren): ReactElement {
  const api = useApi();
  const { member, refreshMember } = useAuth();
  const { links, settingsStore } = useDevice();
  const [pendingCode, setPendingCode] = useState<string | null>(null);
  const [hasJoined, setHasJoined] = useState(false);
  if (hasJoined && !member) setHasJoined(false);

  useEffect(() => {
    void settingsStore.getItem(PENDING_CODE_KEY).then(setPendingCode);
  }, [settingsStore]);

  const clearPendingCode = useCallback(async () => {
    await settingsStore.removeItem(PENDING_CODE_KEY);
    setPendingCode(null);
  }, [settingsStore]);

  const joinFlow = useMemo<JoinFlow>(() => {
    const joinPath = pendingCode ? `${links.basePath}join?code=${pendingCode}` : undefined;
    return {
      initialPath: hasJoined ? `${links.basePath}cabinet` : joinPath,
      clearPendingCode,
      async savePendingCode(code) {
        await settingsStore.setItem(PENDING_CODE_KEY, code);
        setPendingCode(code);
      },
      async joinBusiness(code) {
        const { businessName } = await api.invites.acceptInvite(code);
        setHasJoined(true);
        await refreshMember();
        showSuccessToast(`You joined ${businessName}`);
      },
    };
  }, [api, clearPendingCode, hasJoined, links, pendingCode, refreshMember, settingsStore]);

  return <JoinFlowContext value={joinFlow}>{children}</JoinFlowContext>;
}

export function useJoinFlow(): JoinFlow {
  return useRequiredContext(JoinFlowContext, 'JoinFlowProvider');
}
