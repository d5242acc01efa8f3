import type { BulkAction, DocumentSummary } from '@drawerful/contract';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { LazyBulkResultSheet, useBulkAction } from '../../context/BulkActionContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCanFile } from '../../hooks/useCanFile';
import { useDocumentSelection } from '../../hooks/useDocumentSelection';
import { useExport } from '../../hooks/useExport';
import { usePreload } from '../../hooks/usePreload';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/format';
import { Dialog } from '../common';
import { ExportSelectionSheet } from '../export/ExportSelectionSheet';
import { FolderPickerSheet } from '../filing/FolderPickerSheet';
import { MergeSheet } from '../pageTools/MergeSheet';
import { AssignFormSheet } from '../review/AssignFormSheet';
import { BulkLockSheet } from './BulkLockSheet';
import { SelectionAction } from './SelectionAction';

/** A larger deletion asks first, because it uses up part of the Undo window. */
const MAX_UNCONFIRMED_DELETE_COUNT = 25;
const PRELOADED_COMPONENTS = [LazyBulkResultSheet];

type SheetName = 'move' | 'assign' | 'lock' | 'merge' | 'download' | 'delete';

interface SelectionBarProps {
  documents: DocumentSummary[];
  /** Called once an action has succeeded for every document. */
  onDone(): void;
  /** Called instead of `onDone`, with the documents for which the action failed. */
  onFailure(failedDocuments: DocumentSummary[]): void;
}

export function SelectionBar({ documents, onDone, onFailure }: SelectionBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset();
  const isOwner = useMember().role === 'owner';
  const canFile = useCanFile();
  const runBulkAction = useBulkAction();
  const { startExport, isExporting } = useExport();
  const {
    selectedDocumentId: openDocumentId,
    openDocument,
    closeDocument,
  } = useDocumentSelection();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [runningType, setRunningType] = useState<BulkAction['type'] | null>(null);
  const queuedCallbackRef = useRef<() => void>(null);
  usePreload(PRELOADED_COMPONENTS);
  const canMerge = documents.length > 1;
  const includesOpenDocument = documents.some(({ id }) => id === openDocumentId);
  const countText = formatCount(documents.length, 'paper');

  async function runAction(action: BulkAction, outcomeText: string): Promise<void> {
    if (action.type === 'delete' && includesOpenDocument) closeDocument();
    setRunningType(action.type);
    const { failures } = await runBulkAction({ action, documents, outcomeText });
    setRunningType(null);
    const failedIds = new Set(failures.map(({ document }) => document.id));
    if (failedIds.size === 0) onDone();
    else onFailure(documents.filter(({ id }) => failedIds.has(id)));
  }

  /** Defers `callback` until the sheet is dismissed: iOS cannot present another sheet earlier. */
  function queueCallback(callback: () => void): void {
    queuedCallbackRef.current = callback;
    closeSheet();
  }

  function queueAction(action: BulkAction, outcomeText: string): void {
    queueCallback(() => void runAction(action, outcomeText));
  }

  function runQueuedCallback(): void {
    const callback = queuedCallbackRef.current;
    queuedCallbackRef.current = null;
    callback?.();
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function finishMerge(mergedDocumentId: string): void {
    if (includesOpenDocument) openDocument(mergedDocumentId);
    onDone();
  }

  function requestDeletion(): void {
    if (documents.length > MAX_UNCONFIRMED_DELETE_COUNT) setOpenSheet('delete');
    else void runAction({ type: 'delete' }, 'deleted');
  }

  const disabled = runningType !== null || isExporting;
  const sheetProps = { onClose: closeSheet, onClosed: runQueuedCallback };

  function getActionProps(name: SheetName): {
    disabled: boolean;
    isBusy: boolean;
    onPress(): void;
  } {
    return { disabled, isBusy: runningType === name, onPress: () => setOpenSheet(name) };
  }

  return (
    <>
      <View role="group" aria-label="Selected papers" style={[styles.bar, { paddingBottom }]}>
        {canFile && <SelectionAction {...getActionProps('move')} label="Move" icon="folder-move" />}
        <SelectionAction {...getActionProps('assign')} label="Assign" icon="account-arrow-right" />
        {isOwner && <SelectionAction {...getActionProps('lock')} label="Lock" icon="lock" />}
        {canMerge && (
          <SelectionAction {...getActionProps('merge')} label="Merge" icon="call-merge" />
        )}
        <SelectionAction
          label="Download"
          icon="download"
          isBusy={isExporting}
          disabled={disabled}
          onPress={() => setOpenSheet('download')}
        />
        <SelectionAction
          {...getActionProps('delete')}
          label="Delete"
          icon="delete-outline"
          color="error"
          onPress={requestDeletion}
        />
      </View>
      <FolderPickerSheet
        {...sheetProps}
        isVisible={openSheet === 'move'}
        title={`Move ${countText} to`}
        selectedFolderId={null}
        onSelect={({ id, name }) => queueAction({ type: 'move', folderId: id }, `moved to ${name}`)}
      />
      <AssignFormSheet
        {...sheetProps}
        isVisible={openSheet === 'assign'}
        title={`Assign ${countText} for review`}
        onSubmit={async (body) => queueAction({ type: 'assign', ...body }, 'assigned for review')}
      />
      {isOwner && (
        <BulkLockSheet
          {...sheetProps}
          isVisible={openSheet === 'lock'}
          documents={documents}
          onSubmit={({ lockedTo }) =>
            queueAction({ type: 'lock', lockedTo }, lockedTo ? 'locked' : 'unlocked')
          }
        />
      )}
      {canMerge && (
        <MergeSheet
          isVisible={openSheet === 'merge'}
          documents={documents}
          onClose={closeSheet}
          onMerged={finishMerge}
        />
      )}
      <ExportSelectionSheet
        {...sheetProps}
        isVisible={openSheet === 'download'}
        documentIds={documents.map(({ id }) => id)}
        onSubmit={(filter) => queueCallback(() => startExport(filter))}
      />
      <Dialog
        destructive
        visible={openSheet === 'delete'}
        icon="delete-outline"
        title={`Delete ${countText}?`}
        message="They go to the Trash, where an owner can restore them."
        confirmLabel="Delete"
        onConfirm={() => queueAction({ type: 'delete' }, 'deleted')}
        onCancel={closeSheet}
        onClosed={runQueuedCallback}
      />
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
