import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createLazySheet } from '../components/layout/lazySheet';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useAuth } from './AuthContext';

const LazyPasswordSheet = createLazySheet(
  async () => (await import('../components/account/PasswordSheet')).PasswordSheet,
);

const PasswordOfferContext = createContext<(() => void) | null>(null);

/** Holds the new-password sheet above the navigator, because signing in unmounts the screen. */
export function PasswordOfferProvider({ children }: PropsWithChildren): ReactElement {
  const { member } = useAuth();
  const [isOffering, setIsOffering] = useState(false);
  const offerPassword = useCallback(() => setIsOffering(true), []);
  if (isOffering && !member) setIsOffering(false);

  return (
    <PasswordOfferContext value={offerPassword}>
      {children}
      {member && (
        <LazyPasswordSheet mode="offer" visible={isOffering} onClose={() => setIsOffering(false)} />
      )}
    </PasswordOfferContext>
  );
}

/** Returns a function that offers a new password. Call it after a sign-in with a mailed code. */
export function useOfferPassword(): () => void {
  return useRequiredContext(PasswordOfferContext, 'PasswordOfferProvider');
}
