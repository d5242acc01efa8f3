import { useWindowDimensions } from 'react-native';
import { sizes } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';

const MIN_COLUMN_WIDTH = 360;
const MAX_COLUMN_COUNT = 3;

export function useCardColumnCount(): number {
  const { isWide } = useLayout();
  const screenWidth = useWindowDimensions().width - (isWide ? sizes.sidebarWidth : 0);
  const fittingColumnCount = Math.floor(screenWidth / MIN_COLUMN_WIDTH);
  return Math.max(1, Math.min(fittingColumnCount, MAX_COLUMN_COUNT));
}
