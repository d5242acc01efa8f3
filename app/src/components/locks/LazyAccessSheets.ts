import { createLazyComponent } from '../layout/lazyComponent';

export const LazyAccessSheets = createLazyComponent(
  async () => (await import('./AccessSheets')).AccessSheets,
  { showsSpinner: false },
);
