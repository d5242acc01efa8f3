import { useEffect, useRef, type RefObject } from 'react';

/** Returns a ref to a signal that aborts when the component unmounts. */
export function useUnmountSignal(): RefObject<AbortSignal | undefined> {
  const signalRef = useRef<AbortSignal>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    signalRef.current = controller.signal;
    return () => controller.abort();
  }, []);

  return signalRef;
}
