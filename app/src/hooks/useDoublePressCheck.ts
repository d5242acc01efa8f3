import { useRef } from 'react';

const DOUBLE_PRESS_INTERVAL_MS = 500;

/** Returns a function that records a press and reports whether it is the second of a double press. */
export function useDoublePressCheck(): () => boolean {
  const lastPressTime = useRef(-Infinity);
  return () => {
    const now = performance.now();
    if (now - lastPressTime.current < DOUBLE_PRESS_INTERVAL_MS) return true;
    lastPressTime.current = now;
    return false;
  };
}
