import { createLazyComponent } from '../layout/lazyComponent';

export const LazyComingUp = createLazyComponent(async () => (await import('./ComingUp')).ComingUp);

export const LazyTeamItems = createLazyComponent(
  async () => (await import('./TeamItems')).TeamItems,
);
