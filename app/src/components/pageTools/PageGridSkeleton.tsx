import type { ReactElement } from 'react';
import { sizes, spacing } from '../../constants/theme';
import { Skeleton } from '../common';

const STYLE = { maxWidth: sizes.sheetWidth, marginTop: sizes.touchTarget, padding: spacing.ms };

export function PageGridSkeleton(): ReactElement {
  return <Skeleton shape="grid" rowCount={1} columnCount={2} style={STYLE} />;
}
