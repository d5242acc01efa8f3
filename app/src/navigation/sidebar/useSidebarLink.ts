import { StackActions, useLinkProps } from '@react-navigation/native';
import type { RootStackParamList } from '../types';

type DestinationName =
  'Tabs' | 'Search' | 'Import' | 'Export' | 'Team' | 'Activity' | 'Trash' | 'Drawer' | 'Folder';

export interface SidebarLink {
  destination: {
    [Name in DestinationName]: { screen: Name; params: RootStackParamList[Name] };
  }[DestinationName];
  isSelected: boolean;
}

type SidebarLinkProps = ReturnType<typeof useLinkProps> & { 'aria-current': 'page' | undefined };

/** Returns the props that make a `Touchable` a link to `destination`. */
export function useSidebarLink({ destination, isSelected }: SidebarLink): SidebarLinkProps {
  // A push gives each destination its own history entry; the selected one only reloads.
  const createAction = isSelected ? StackActions.replace : StackActions.push;
  const linkProps = useLinkProps<RootStackParamList>({
    ...destination,
    action: createAction(destination.screen, destination.params),
  });
  return { ...linkProps, 'aria-current': isSelected ? 'page' : undefined };
}
