import type { ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import { Skeleton } from './Skeleton';

export function PageSkeleton(): ReactElement {
  return <Skeleton shape="page" rowCount={1} style={{ padding: spacing.md }} />;
}
