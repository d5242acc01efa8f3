import { createContext, useContext, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useAuth } from './AuthContext';

const IsLaunchLinkStaleContext = createContext(false);

/**
 * A phone reports its launch URL for the life of the process, and each navigator reads it on mount.
 * It stays valid until the first sign-in, because a stored session can turn out to have expired.
 */
export function LaunchLinkProvider({ children }: PropsWithChildren): ReactElement {
  const { status } = useAuth();
  const [wasSignedOut, setWasSignedOut] = useState(false);
  const [isStale, setIsStale] = useState(false);
  if (status === 'signedOut' && !wasSignedOut) setWasSignedOut(true);
  if (status === 'signedIn' && wasSignedOut && !isStale) setIsStale(true);

  return <IsLaunchLinkStaleContext value={isStale}>{children}</IsLaunchLinkStaleContext>;
}

export function useIsLaunchLinkStale(): boolean {
  return useContext(IsLaunchLinkStaleContext);
}
