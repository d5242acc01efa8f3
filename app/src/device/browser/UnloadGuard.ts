import { useEffect } from 'react';

export function UnloadGuard(): null {
  useEffect(() => {
    const requestConfirmation = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, []);
  return null;
}
