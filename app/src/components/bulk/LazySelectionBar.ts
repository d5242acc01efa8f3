import { createLazyComponent } from '../layout/lazyComponent';

export const LazySelectionBar = createLazyComponent(
  async () => (await import('./SelectionBar')).SelectionBar,
  { showsSpinner: false },
);
