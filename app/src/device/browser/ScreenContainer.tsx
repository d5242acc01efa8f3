import { useEffect, useRef } from 'react';
import type { CSSProperties, PropsWithChildren, ReactElement } from 'react';
import { usePreload } from '../../hooks/usePreload';
import { LazyColumnList } from './LazyColumnList';
import { LazyDateInput } from './LazyDateInput';

const PRELOADED_COMPONENTS = [LazyColumnList, LazyDateInput];

/** True if the keyboard focus is on no element, on an inactive screen or in the sidebar. */
function shouldTakeFocus(): boolean {
  const { activeElement, body } = document;
  return !activeElement || activeElement === body || activeElement.closest('[inert], nav') !== null;
}

/** Removes an inactive screen from the tab order, and restores keyboard focus on return to it. */
export function ScreenContainer({
  isFocused,
  children,
}: PropsWithChildren<{ isFocused: boolean }>): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);
  usePreload(PRELOADED_COMPONENTS);

  useEffect(() => {
    if (!isFocused) return;
    // The navigator can take another render to make the screen visible, and so focusable.
    const frame = requestAnimationFrame(() => {
      if (!shouldTakeFocus()) return;
      const lastFocused = lastFocusedRef.current;
      const target = lastFocused?.isConnected ? lastFocused : containerRef.current;
      target?.focus({ preventScroll: true });
    });
    return () => cancelAnimationFrame(frame);
  }, [isFocused]);

  return (
    <div
      ref={containerRef}
      inert={!isFocused}
      tabIndex={-1}
      onFocus={(event) => {
        lastFocusedRef.current = event.target;
      }}
      style={isFocused ? containerStyle : hiddenContainerStyle}
    >
      {children}
    </div>
  );
}

const containerStyle: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
  outline: 'none',
};
const hiddenContainerStyle: CSSProperties = { ...containerStyle, visibility: 'hidden' };
