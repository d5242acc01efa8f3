import { useSyncExternalStore } from 'react';
import { navigationRef } from '../navigation/navigationRef';
import { TABS } from '../navigation/tabs';

/** The screens for signing in and creating a business have neither a header nor a sidebar. */
export type HeaderType = 'none' | 'withBackButton' | 'withoutBackButton' | 'withSearchField';

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function getHeaderType(): HeaderType {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (!route || !navigationRef.getRootState()?.routeNames.includes('Tabs')) return 'none';
  const { documentId } = (route.params ?? {}) as { documentId?: string };
  if (documentId !== undefined) return 'withBackButton';
  if (route.name === 'Search') return 'withSearchField';
  return route.name in TABS ? 'withoutBackButton' : 'withBackButton';
}

/** Returns the type of the focused screen's narrow header. Works outside the navigators. */
export function useHeaderType(): HeaderType {
  return useSyncExternalStore(subscribeToNavigation, getHeaderType);
}
