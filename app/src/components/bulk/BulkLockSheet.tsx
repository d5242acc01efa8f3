import { lockBodySchema, type DocumentSummary, type LockBody } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useAssignees } from '../../hooks/useAssignees';
import { formatCount } from '../../utils/format';
import { AppText, Button, ButtonRow, ErrorState, Notice, OptionsSkeleton, Sheet } from '../common';
import { LockMemberList } from '../locks/LockMemberList';

interface BulkLockSheetProps {
  documents: readonly DocumentSummary[];
  isVisible: boolean;
  onSubmit(body: LockBody): void;
  onClose(): void;
  onClosed(): void;
}

export function BulkLockSheet({
  documents,
  isVisible,
  onSubmit,
  onClose,
  onClosed,
}: BulkLockSheetProps): ReactElement {
  const { data, error, refetch } = useAssignees();
  const locks = documents.map(({ lockedTo }) => lockedTo).filter((lock) => lock !== null);
  // Starts with the members that every lock admits, so that an unedited save admits nobody new.
  const commonIds = (locks[0] ?? []).filter((id) => locks.every((lock) => lock.includes(id)));
  const hasDifferentLocks = locks.some((lock) => lock.length !== commonIds.length);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(lockBodySchema),
    values: { lockedTo: commonIds },
  });
  const { field } = useController({ control, name: 'lockedTo' });

  function handleClosed(): void {
    reset();
    onClosed();
  }

  const footer = data && (
    <ButtonRow>
      {locks.length > 0 && (
        <Button
          label="Unlock"
          icon="lock-open-variant"
          variant="outline"
          onPress={() => onSubmit({ lockedTo: null })}
        />
      )}
      <Button label="Save lock" onPress={() => void handleSubmit(onSubmit)()} />
    </ButtonRow>
  );

  function renderBody(): ReactElement {
    if (!data) {
      return error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <OptionsSkeleton />
      );
    }
    return (
      <>
        <AppText variant="small" color="textSecondary">
          Only you and the people you choose can see the selected papers. They still need access to
          the folder.
        </AppText>
        {hasDifferentLocks && (
          <Notice
            tone="warning"
            message="These papers have different locks. Saving replaces all of them."
          />
        )}
        <LockMemberList
          item={{ type: 'document' }}
          members={data.members}
          selectedIds={field.value ?? []}
          onChange={field.onChange}
        />
      </>
    );
  }

  return (
    <Sheet
      visible={isVisible}
      title={`Lock ${formatCount(documents.length, 'paper')}`}
      footer={footer}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      onClosed={handleClosed}
    >
      {renderBody()}
    </Sheet>
  );
}
