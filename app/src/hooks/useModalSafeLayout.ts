import { useEffect, useState, useSyncExternalStore } from 'react';

let openModalCount = 0;
const closeListeners = new Set<() => void>();

function subscribeToModalClose(listener: () => void): () => void {
  closeListeners.add(listener);
  return () => closeListeners.delete(listener);
}

/** Counts the caller as an open modal while `isVisible` is true. */
export function useModalRegistration(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) return;
    openModalCount += 1;
    return () => {
      openModalCount -= 1;
      closeListeners.forEach((listener) => listener());
    };
  }, [isVisible]);
}

/**
 * Returns `layout`, but defers a change until no modal is open, because another layout can unmount
 * the component that renders the modal. A change from undefined applies at once. Memoize an object.
 */
export function useModalSafeLayout<Layout>(layout: Layout): Layout {
  const [previousLayout, setPreviousLayout] = useState(layout);
  const currentLayout = useSyncExternalStore(subscribeToModalClose, () =>
    openModalCount > 0 ? (previousLayout ?? layout) : layout,
  );
  if (currentLayout !== previousLayout) setPreviousLayout(currentLayout);
  return currentLayout;
}
