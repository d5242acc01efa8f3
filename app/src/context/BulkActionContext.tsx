import type { Folder } from '@drawerful/contract';
import { createContext, useCallback, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { createLazyComponent } from '../components/layout/lazyComponent';
import { useBulkRunner, type BulkResult, type RunBulkAction } from '../hooks/useBulkRunner';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { BulkDocument } from '../services/bulk/sendBatches';

export const LazyBulkResultSheet = createLazyComponent(
  async () => (await import('../components/bulk/BulkResultSheet')).BulkResultSheet,
  { showsSpinner: false },
);

const BulkActionContext = createContext<RunBulkAction | null>(null);

/** Hosts the result sheet, which outlives the selection or drag that started the action. */
export function BulkActionProvider({ children }: PropsWithChildren): ReactElement {
  const [partialResult, setPartialResult] = useState<BulkResult>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const showFailures = useCallback((result: BulkResult) => {
    if (result.failures.length === 0) return;
    setPartialResult(result);
    setIsSheetVisible(true);
  }, []);
  const runBulkAction = useBulkRunner(showFailures);

  return (
    <BulkActionContext value={runBulkAction}>
      {children}
      {partialResult && (
        <LazyBulkResultSheet
          result={partialResult}
          isVisible={isSheetVisible}
          onRetry={runBulkAction}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </BulkActionContext>
  );
}

export function useBulkAction(): RunBulkAction {
  return useRequiredContext(BulkActionContext, 'BulkActionProvider');
}

type BulkMove = (
  documents: readonly BulkDocument[],
  folder: Pick<Folder, 'id' | 'name'>,
) => Promise<BulkResult>;

export function useBulkMove(): BulkMove {
  const runBulkAction = useBulkAction();
  return useCallback(
    (documents, folder) =>
      runBulkAction({
        action: { type: 'move', folderId: folder.id },
        documents,
        outcomeText: `moved to ${folder.name}`,
      }),
    [runBulkAction],
  );
}
