import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { useDevice } from '../context/DeviceContext';

// Each sidebar click pushes a route. Older routes are unmounted to bound memory and refetches.
const MAX_MOUNTED_SCREENS = 6;

function ScreenLayout({ children }: PropsWithChildren): ReactElement {
  const { components, reloadApp } = useDevice();
  const isFocused = useIsFocused();
  const { key } = useRoute();
  const isRecent = useNavigationState(({ routes }) =>
    routes.slice(0, -MAX_MOUNTED_SCREENS).every((route) => route.key !== key),
  );

  return (
    <components.ScreenContainer isFocused={isFocused}>
      <ErrorBoundary reloadApp={reloadApp}>{isRecent && children}</ErrorBoundary>
    </components.ScreenContainer>
  );
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
