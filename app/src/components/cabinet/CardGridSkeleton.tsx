import type { ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import { Skeleton } from '../common';
import { useCardColumnCount } from './useCardColumnCount';

// Each placeholder has a margin of half the gap between cards.
const PADDING = spacing.md - spacing.ms / 2;

export function CardGridSkeleton(): ReactElement {
  const columnCount = useCardColumnCount();
  return (
    <Skeleton
      shape="containers"
      rowCount={4}
      columnCount={columnCount}
      style={{ padding: PADDING }}
    />
  );
}
