import { createLazyComponent } from '../../components/layout/lazyComponent';

/** Keeps the date parser out of the first screen's JavaScript. */
export const LazyDateInput = createLazyComponent(
  async () => (await import('./DateInput')).DateInput,
  { showsSpinner: false },
);
