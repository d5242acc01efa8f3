import type { ComponentType, ReactElement } from 'react';
import { useHasOpened } from '../../hooks/useHasOpened';
import { createLazyComponent, type LazyComponent } from './lazyComponent';

/** Imports a sheet when `visible` is first true. It then stays mounted, to animate its closing. */
export function createLazySheet<Props extends { visible: boolean }>(
  importSheet: () => Promise<ComponentType<Props>>,
): LazyComponent<Props> {
  const Sheet = createLazyComponent(importSheet, { showsSpinner: false });

  function LazySheet(props: Props): ReactElement | null {
    return useHasOpened(props.visible) ? <Sheet {...props} /> : null;
  }

  return Object.assign(LazySheet, { preload: () => Sheet.preload() });
}
