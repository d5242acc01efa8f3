import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export function useLayout(): { isWide: boolean } {
  return { isWide: useWindowDimensions().width >= sizes.wideBreakpoint };
}
