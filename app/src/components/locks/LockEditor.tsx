import { lockBodySchema, type LockableType, type LockBody } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useItemAccess } from '../../hooks/useItemAccess';
import { useSetLock } from '../../hooks/useSetLock';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { AppText, Button, ButtonRow, ErrorState, Notice, OptionsSkeleton, Sheet } from '../common';
import type { LockableItem } from './lockableItem';
import { LockMemberList } from './LockMemberList';

const HINTS: Record<LockableType, string> = {
  drawer: 'Only you and the people you choose can see this drawer and everything in it.',
  folder: 'Only you and the people you choose can see this folder and its papers.',
  document: 'Only you and the people you choose can see this paper.',
};

interface LockEditorProps {
  item: LockableItem;
  isVisible: boolean;
  onClose(): void;
}

function describeSaveError(error: Error): string {
  // The item itself still loads, so the forbidden id is that of a member who has left.
  const isTeamStale = hasErrorCode(error, 'forbidden');
  return isTeamStale
    ? 'The team has changed. Check the list and save again.'
    : getErrorMessage(error);
}

export function LockEditor({ item, isVisible, onClose }: LockEditorProps): ReactElement {
  const { type, id, name } = item;
  const { access, error, refetch } = useItemAccess(type, id, isVisible);
  const setLock = useSetLock();
  const savedIds = access?.lockedTo ?? null;
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(lockBodySchema),
    values: { lockedTo: savedIds ?? [] },
  });
  const { field } = useController({ control, name: 'lockedTo' });
  const isUnlocking = setLock.variables?.lockedTo === null;

  function undoUnlock(): void {
    setLock.mutateAsync({ type, id, lockedTo: savedIds }).then(
      () => showSuccessToast('Lock restored'),
      (undoError: unknown) => showErrorToast(getErrorMessage(undoError)),
    );
  }

  function saveLock({ lockedTo }: LockBody): void {
    setLock.mutate(
      { type, id, lockedTo },
      {
        onSuccess() {
          onClose();
          if (lockedTo) showSuccessToast(`Locked “${name}”`);
          else showSuccessToast(`Unlocked “${name}”`, { label: 'Undo', onPress: undoUnlock });
        },
        onError(saveError) {
          if (!hasErrorCode(saveError, 'forbidden')) return;
          reset();
          refetch();
        },
      },
    );
  }

  function resetEditor(): void {
    reset();
    setLock.reset();
  }

  const footer = access && (
    <>
      {setLock.error && <Notice tone="error" message={describeSaveError(setLock.error)} />}
      <ButtonRow>
        {savedIds && (
          <Button
            label="Unlock"
            icon="lock-open-variant"
            variant="outline"
            loading={setLock.isPending && isUnlocking}
            onPress={() => saveLock({ lockedTo: null })}
          />
        )}
        <Button
          label="Save lock"
          loading={setLock.isPending && !isUnlocking}
          onPress={() => void handleSubmit(saveLock)()}
        />
      </ButtonRow>
    </>
  );

  function renderBody(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!access) return <OptionsSkeleton />;
    return (
      <>
        <AppText variant="small" color="textSecondary">
          {HINTS[type]}
        </AppText>
        <LockMemberList
          item={item}
          members={access.members}
          selectedIds={field.value ?? []}
          onChange={field.onChange}
        />
      </>
    );
  }

  return (
    <Sheet
      visible={isVisible}
      title={`Lock “${name}”`}
      footer={footer}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      onClosed={resetEditor}
    >
      {renderBody()}
    </Sheet>
  );
}
