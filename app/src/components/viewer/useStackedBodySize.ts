import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { Size } from '../../utils/zoom';

const BORDER_WIDTH = 1;

/** Estimates the part of `viewerSize` between the header and the bottom toolbar. */
export function useStackedBodySize(viewerSize: Size | null): Size | null {
  const headerHeight = useSafeAreaInsets().top + sizes.headerHeight + BORDER_WIDTH;
  const toolbarHeight = useBottomInset() + sizes.tabBarHeight + BORDER_WIDTH;
  return viewerSize && { ...viewerSize, height: viewerSize.height - headerHeight - toolbarHeight };
}
