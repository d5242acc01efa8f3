import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from './useLayout';

/** Returns the bottom safe-area inset, or 0 when the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isInTabNavigator = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTabNavigator && !isWide ? 0 : bottom;
}
