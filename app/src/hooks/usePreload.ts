import { useEffect } from 'react';
import { useIsOnline } from './useIsOnline';

const PRELOAD_DELAY_MS = 1_000;

/** Loads lazy `components` after the first screen, so that they open at once and offline. */
export function usePreload(components: readonly { preload(): Promise<unknown> }[]): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(() => {
      // A failure is reported by the error boundary when the component is rendered.
      void Promise.allSettled(components.map((component) => component.preload()));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [components, isOnline]);
}
