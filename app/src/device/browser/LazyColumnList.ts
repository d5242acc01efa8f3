import { createLazyComponent } from '../../components/layout/lazyComponent';

/** Keeps the virtualizer out of the first screen's JavaScript. */
export const LazyColumnList = createLazyComponent(
  async () => (await import('./ColumnList')).ColumnList,
);
