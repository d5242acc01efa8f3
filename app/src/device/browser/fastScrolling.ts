import { createContext, useEffect, useState, type RefObject } from 'react';

const SAMPLE_INTERVAL_MS = 100;
/** About twelve rows a second, which is too fast to read. */
const MIN_FAST_PIXELS_PER_MS = 1;

/** True inside a list that is scrolling fast. */
export const FastScrollingContext = createContext(false);

export function useIsScrollingFast(scrollerRef: RefObject<HTMLElement | null>): boolean {
  const [isScrollingFast, setIsScrollingFast] = useState(false);

  useEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const sampleSpeed = (): void => {
      if (timer !== undefined) return;
      const startOffset = scroller.scrollTop;
      timer = setTimeout(() => {
        timer = undefined;
        const distance = Math.abs(scroller.scrollTop - startOffset);
        const isFast = distance / SAMPLE_INTERVAL_MS > MIN_FAST_PIXELS_PER_MS;
        setIsScrollingFast(isFast);
        // No scroll event follows an abrupt stop.
        if (isFast) sampleSpeed();
      }, SAMPLE_INTERVAL_MS);
    };

    scroller.addEventListener('scroll', sampleSpeed);
    return () => {
      scroller.removeEventListener('scroll', sampleSpeed);
      clearTimeout(timer);
    };
  }, [scrollerRef]);

  return isScrollingFast;
}
