import { DefaultTheme, getStateFromPath, NavigationContainer } from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Theme } from '../constants/theme';
import { useApi } from '../context/ApiContext';
import { useDevice } from '../context/DeviceContext';
import { useIsLaunchLinkStale } from '../context/LaunchLinkContext';
import { useTheme } from '../context/ThemeContext';
import { parseAppLink } from '../services/appLinks';
import type { LinkingConfig } from './linking';
import { navigationRef } from './navigationRef';

interface AppNavigationContainerProps extends PropsWithChildren {
  linkingConfig: LinkingConfig;
  /** Opened on mount instead of the platform's initial URL. Includes the base path. */
  initialPath?: string;
}

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, card, text, border, page } = colors;
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: { primary, card, text, border, background: page, notification: primary },
  };
}

function formatDocumentTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · Drawerful` : 'Drawerful';
}

export function AppNavigationContainer({
  linkingConfig,
  initialPath,
  children,
}: AppNavigationContainerProps): ReactElement {
  const { links } = useDevice();
  const { serverUrl } = useApi().client;
  const isLaunchLinkStale = useIsLaunchLinkStale();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(
    () => ({
      prefixes: [...links.prefixes, serverUrl],
      // `ConflictingLinkDialog` handles a link for another server.
      filter: (url: string) => parseAppLink(url, serverUrl)?.serverUrl === serverUrl,
      // The default drops a URL that takes over 150 ms to arrive, as it can in a cold start.
      getInitialURL: () => (isLaunchLinkStale ? null : Linking.getInitialURL()),
      config: { ...linkingConfig, path: links.basePath },
    }),
    [isLaunchLinkStale, links, linkingConfig, serverUrl],
  );
  const [initialState] = useState(() =>
    initialPath ? getStateFromPath(initialPath, linking.config) : undefined,
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      theme={navigationTheme}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      {children}
    </NavigationContainer>
  );
}
