import { createLazySheet } from '../layout/lazySheet';

/** Keeps the form library out of the JavaScript that Cabinet needs for its first render. */
export const LazyNameSheet = createLazySheet(
  async () => (await import('../common/NameSheet')).NameSheet,
);
