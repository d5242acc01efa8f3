import type { Cabinet } from '@drawerful/contract';
import { useEffect, type ReactElement } from 'react';
import { createLazyComponent } from '../layout/lazyComponent';
import { useGuideProgress } from './useGuideProgress';

const LazyGuideSteps = createLazyComponent(async () => (await import('./GuideSteps')).GuideSteps, {
  showsSpinner: false,
});

/** Starts on an empty cabinet, and outlasts the first paper so that its other steps stay available. */
export function FirstRunGuide({ cabinet }: { cabinet: Cabinet }): ReactElement | null {
  const { progress, saveProgress } = useGuideProgress();
  const hasDocuments =
    cabinet.basketCount > 0 || cabinet.drawers.some((drawer) => drawer.documentCount > 0);

  useEffect(() => {
    if (progress === 'notStarted' && !hasDocuments) saveProgress('started');
  }, [progress, hasDocuments, saveProgress]);

  const isVisible = progress === 'started' || progress === 'remindersSet';
  return isVisible ? <LazyGuideSteps hasDocuments={hasDocuments} /> : null;
}
