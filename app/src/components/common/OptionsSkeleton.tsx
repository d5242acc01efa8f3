import type { ReactElement } from 'react';
import { Skeleton } from './Skeleton';
import { SKELETON_OPTION_HEIGHT } from './SkeletonItem';

const ROW_COUNT = 3;

/** Has its full height from the start, so that a sheet does not grow when the rows appear. */
export function OptionsSkeleton({ label }: { label?: string }): ReactElement {
  const height = ROW_COUNT * SKELETON_OPTION_HEIGHT;
  return <Skeleton label={label} shape="options" rowCount={ROW_COUNT} style={{ height }} />;
}
