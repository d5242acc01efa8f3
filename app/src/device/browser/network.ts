import type { Network } from '../network';

export const network: Network = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const handleChange = (): void => listener(navigator.onLine);
    window.addEventListener('online', handleChange);
    window.addEventListener('offline', handleChange);
    return () => {
      window.removeEventListener('online', handleChange);
      window.removeEventListener('offline', handleChange);
    };
  },
};
