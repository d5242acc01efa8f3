import { useEffect, useState } from 'react';

const SLOW_LOAD_THRESHOLD_MS = 150;

/** Returns false for the first 150 ms after mounting, so that a fast load shows no indicator. */
export function useIsLoadSlow(): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow;
}
