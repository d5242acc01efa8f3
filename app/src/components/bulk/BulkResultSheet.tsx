import { useState, type ReactElement } from 'react';
import type { BulkResult, RunBulkAction } from '../../hooks/useBulkRunner';
import { formatCount, formatNumber } from '../../utils/format';
import { Button, ButtonRow, Notice, Sheet } from '../common';
import { GainingMemberList } from '../locks/GainingMemberList';
import { groupFailures, isTransientFailure, listGainingMembers } from './failureGroups';
import { FailureList } from './FailureList';

interface BulkResultSheetProps {
  result: BulkResult;
  isVisible: boolean;
  onRetry: RunBulkAction;
  onClose(): void;
}

function formatTitle(
  { documents, failures, outcomeText }: BulkResult,
  needsConfirmation: boolean,
): string {
  const successCount = documents.length - failures.length;
  if (successCount === 0) {
    return needsConfirmation ? 'Confirm this move' : `No papers ${outcomeText}`;
  }
  const total = formatCount(documents.length, 'paper');
  return `${formatNumber(successCount)} of ${total} ${outcomeText}`;
}

/** Lists what a bulk action skipped and why, and confirms a move that widens access. */
export function BulkResultSheet({
  result,
  isVisible,
  onRetry,
  onClose,
}: BulkResultSheetProps): ReactElement {
  const { action, failures, outcomeText } = result;
  const [isRetrying, setIsRetrying] = useState(false);
  const gainingMembers = listGainingMembers(failures);
  const needsConfirmation = gainingMembers.length > 0;
  const canRetry = needsConfirmation || failures.some(isTransientFailure);

  async function retryFailures(): Promise<void> {
    const retriedAction = { ...action };
    if (retriedAction.type === 'move') {
      const { confirmedMemberIds = [] } = retriedAction;
      const gainingIds = gainingMembers.map(({ id }) => id);
      retriedAction.confirmedMemberIds = [...confirmedMemberIds, ...gainingIds];
    }
    const documents = failures.map(({ document }) => document);
    setIsRetrying(true);
    const retryResult = await onRetry({ action: retriedAction, documents, outcomeText });
    setIsRetrying(false);
    if (retryResult.failures.length === 0) onClose();
  }

  const footer = canRetry ? (
    <ButtonRow>
      <Button label="Not now" variant="outline" onPress={onClose} />
      <Button
        label={needsConfirmation ? 'Move anyway' : 'Try again'}
        loading={isRetrying}
        onPress={() => void retryFailures()}
      />
    </ButtonRow>
  ) : (
    <Button label="Done" onPress={onClose} />
  );

  return (
    <Sheet
      visible={isVisible}
      title={formatTitle(result, needsConfirmation)}
      footer={footer}
      onClose={onClose}
    >
      {needsConfirmation && (
        <>
          <Notice
            tone="warning"
            icon="lock-open-variant"
            message={`A lock keeps these people out now. They could see papers ${outcomeText}.`}
          />
          <GainingMemberList members={gainingMembers} />
        </>
      )}
      {groupFailures(action, failures).map((group) => (
        <FailureList key={group.reason} {...group} />
      ))}
    </Sheet>
  );
}
