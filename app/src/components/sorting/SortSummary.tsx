import type { ReactElement, ReactNode } from 'react';
import { formatCount } from '../../utils/format';
import { Button, EmptyState } from '../common';

interface SortSummaryProps {
  status: ReactNode;
  filedCount: number;
  skippedCount: number;
  onSortSkipped(): void;
  onClose(): void;
}

export function SortSummary({
  status,
  filedCount,
  skippedCount,
  onSortSkipped,
  onClose,
}: SortSummaryProps): ReactElement {
  if (skippedCount > 0) {
    return (
      <EmptyState
        icon="inbox-outline"
        title={`${formatCount(skippedCount, 'paper')} skipped`}
        hint="Skipped papers stay in the Filing Basket."
        action={{ label: 'Sort skipped papers', onPress: onSortSkipped }}
      >
        <Button label="Done" variant="text" onPress={onClose} />
        {status}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="check-circle-outline"
      title="The basket is empty"
      hint={
        filedCount > 0
          ? `You filed ${formatCount(filedCount, 'paper')}.`
          : 'Papers that have no folder yet will wait there.'
      }
      action={{ label: 'Done', onPress: onClose }}
    >
      {status}
    </EmptyState>
  );
}
