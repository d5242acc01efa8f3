import { createLazyComponent } from '../layout/lazyComponent';

export const LazyDocumentList = createLazyComponent(
  async () => (await import('./DocumentList')).DocumentList,
);
