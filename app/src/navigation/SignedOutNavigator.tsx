import type { ReactElement } from 'react';
import { useDevice } from '../context/DeviceContext';
import { usePreload } from '../hooks/usePreload';
import { AppNavigationContainer } from './AppNavigationContainer';
import {
  CreateBusinessScreen,
  EmailLinkScreen,
  SignedOutJoinScreen,
  SignInScreen,
  SignUpScreen,
} from './lazyScreens';
import { signedOutLinkingConfig } from './linking';
import { renderScreenLayout } from './ScreenLayout';
import { Stack, stackScreenOptions } from './stack';

const PRELOADED_SCREENS = [SignInScreen, SignUpScreen, EmailLinkScreen, CreateBusinessScreen];

interface SignedOutNavigatorProps {
  /** After Sign out, the previous URL is discarded; after a 401 it is the return destination. */
  isAfterSignOut: boolean;
  /** The path of a link that the user accepted; it takes precedence over the initial URL. */
  linkPath: string | undefined;
  /** Receives the path at which Sign in is shown. */
  onPathRequested(path: string | undefined): void;
}

export function SignedOutNavigator({
  isAfterSignOut,
  linkPath,
  onPathRequested,
}: SignedOutNavigatorProps): ReactElement {
  const { links } = useDevice();
  usePreload(PRELOADED_SCREENS);

  return (
    <AppNavigationContainer
      linkingConfig={signedOutLinkingConfig}
      initialPath={linkPath ?? (isAfterSignOut ? `${links.basePath}sign-in` : undefined)}
    >
      <Stack.Navigator screenOptions={stackScreenOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: 'Sign in' }}
          listeners={({ route }) => ({ focus: () => onPathRequested(route.path) })}
        />
        <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: 'Sign up' }} />
        <Stack.Screen
          name="EmailLink"
          component={EmailLinkScreen}
          options={{ title: 'Sign in by e-mail' }}
        />
        <Stack.Screen name="Join" component={SignedOutJoinScreen} options={{ title: 'Join' }} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
