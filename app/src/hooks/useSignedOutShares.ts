import { useCallback, useEffect, useRef, useState } from 'react';
import { useApi } from '../context/ApiContext';
import { useAuth } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { buildScope } from '../services/session';
import { useSharedInboxCheck } from './useSharedInboxCheck';

interface SignedOutShares {
  isSignInRequired: boolean;
  /** True if the reported entry waits for its account; false if it was deleted. */
  isEntryKept: boolean;
  dismissMessage(): void;
}

/** Keeps the shared inbox's scope equal to the session's, and refuses shares that have none. */
export function useSignedOutShares(): SignedOutShares {
  const { sharedInbox } = useDevice();
  const { status, member } = useAuth();
  const { serverUrl } = useApi().client;
  const [isSignInRequired, setIsSignInRequired] = useState(false);
  const [isEntryKept, setIsEntryKept] = useState(false);
  const reportedIdsRef = useRef(new Set<string>());
  const isSessionLoaded = status !== 'loading';
  const scope = member?.businessId ? buildScope(serverUrl, member) : null;

  useEffect(() => {
    if (isSessionLoaded) sharedInbox.setScope(scope).catch(console.warn);
  }, [isSessionLoaded, scope, sharedInbox]);

  const checkInbox = useCallback(async () => {
    if (!isSessionLoaded) return;
    const entries = await sharedInbox.listEntries();
    // Oldest first, so that the message describes the latest share.
    for (const entry of entries.sort((left, right) => left.sharedAt - right.sharedAt)) {
      const lacksSession = entry.scope === null || scope === null;
      if (lacksSession && !reportedIdsRef.current.has(entry.id)) {
        reportedIdsRef.current.add(entry.id);
        setIsSignInRequired(true);
        setIsEntryKept(entry.scope !== null);
      }
      if (entry.scope === null) await sharedInbox.deleteEntry(entry.id);
    }
  }, [isSessionLoaded, scope, sharedInbox]);
  useSharedInboxCheck(checkInbox);

  return { isSignInRequired, isEntryKept, dismissMessage: () => setIsSignInRequired(false) };
}
