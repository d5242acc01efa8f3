import type { ReactElement } from 'react';
import { sizes } from '../../constants/theme';
import { Skeleton } from '../common';
import type { ListLayout } from './listLayout';

/** A list with a `layout` gains a toolbar once it loads, so its skeleton leaves room for one. */
export function ListSkeleton({ layout }: { layout: ListLayout | undefined }): ReactElement {
  const style = layout && { marginTop: sizes.touchTarget };
  if (layout?.view === 'grid') {
    return <Skeleton shape="grid" rowCount={2} columnCount={layout.columnCount} style={style} />;
  }
  return <Skeleton shape={layout?.view} style={style} />;
}
