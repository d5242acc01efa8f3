import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';

export interface SidebarSelection {
  /** The name of the focused stack route, or of the focused tab. */
  routeName?: string;
  drawerId?: string;
  folderId?: string;
}

export function getSidebarSelection({ routes, index }: NavigationState): SidebarSelection {
  const route = routes[index];
  if (route?.name === 'Tabs')
    return { routeName: getFocusedRouteNameFromRoute(route) ?? 'Cabinet' };
  if (route?.name === 'Sort') return { routeName: 'FilingBasket' };
  if (route?.name === 'Member' || route?.name === 'Invite') return { routeName: 'Team' };
  if (route?.name === 'Devices' || route?.name === 'Sent') return { routeName: 'Account' };

  const { drawerId, folderId }: SidebarSelection = route?.params ?? {};
  return { routeName: route?.name, drawerId, folderId };
}
