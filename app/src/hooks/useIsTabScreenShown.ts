import { useSyncExternalStore } from 'react';
import { navigationRef } from '../navigation/navigationRef';
import { TABS } from '../navigation/tabs';

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function isTabScreenShown(): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (!route) return false;
  const { documentId } = (route.params ?? {}) as { documentId?: string };
  return route.name in TABS && documentId === undefined;
}

/** Whether the focused route is a tab with no open document. Works outside the navigators. */
export function useIsTabScreenShown(): boolean {
  return useSyncExternalStore(subscribeToNavigation, isTabScreenShown);
}
