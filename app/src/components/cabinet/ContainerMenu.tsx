import type { Drawer, Folder } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { ActionSheet, Dialog } from '../common';
import type { SheetAction } from '../common/ActionSheet';
import type { AccessSheetName } from '../locks/AccessSheets';
import { LazyAccessSheets } from '../locks/LazyAccessSheets';
import { LazyNameSheet } from './LazyNameSheet';

const DELETE_MESSAGES = {
  drawer: 'The drawer and its empty folders will be removed for everyone.',
  folder: 'The folder will be removed for everyone.',
};

interface ContainerMenuProps {
  kind: 'drawer' | 'folder';
  container: Drawer | Folder;
  visible: boolean;
  /** Listed before Delete. */
  extraActions?: SheetAction[];
  onRename(name: string): Promise<void>;
  onDelete(): Promise<void>;
  onClose(): void;
}

/** An owner's actions on a drawer or a folder. It must stay mounted after `onClose`. */
export function ContainerMenu({
  kind,
  container,
  visible,
  extraActions = [],
  onRename,
  onDelete,
  onClose,
}: ContainerMenuProps): ReactElement {
  const navigation = useNavigation();
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);
  const [accessSheet, setAccessSheet] = useState<AccessSheetName | null>(null);
  const closeAction = (): void => setAction(null);
  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess: () => showSuccessToast(`Deleted “${container.name}”`),
    onError: (error) => showErrorToast(getErrorMessage(error)),
    onSettled: closeAction,
  });
  const hasDocuments = container.documentCount > 0;
  const exportScope = kind === 'drawer' ? { drawerId: container.id } : { folderId: container.id };

  return (
    <>
      <ActionSheet
        visible={visible}
        title={container.name}
        onClose={onClose}
        actions={[
          { label: `Rename ${kind}`, icon: 'pencil', onPress: () => setAction('rename') },
          {
            label: container.lockedTo ? 'Change lock' : `Lock ${kind}`,
            icon: 'lock',
            onPress: () => setAccessSheet('lock'),
          },
          { label: 'Who can see this?', icon: 'eye', onPress: () => setAccessSheet('visibility') },
          {
            label: `Export ${kind}`,
            icon: 'download',
            onPress: () => navigation.navigate('Export', exportScope),
          },
          ...extraActions,
          {
            label: `Delete ${kind}`,
            icon: 'delete',
            description: hasDocuments ? `Only an empty ${kind} can be deleted.` : undefined,
            destructive: true,
            disabled: hasDocuments,
            onPress: () => setAction('delete'),
          },
        ]}
      />
      <LazyNameSheet
        visible={action === 'rename'}
        title={`Rename ${kind}`}
        initialName={container.name}
        submitLabel="Save"
        onSubmit={onRename}
        onClose={closeAction}
      />
      <LazyAccessSheets
        item={{ ...container, type: kind }}
        openSheet={accessSheet}
        onClose={() => setAccessSheet(null)}
      />
      <Dialog
        destructive
        visible={action === 'delete'}
        icon="delete"
        title={`Delete “${container.name}”?`}
        message={DELETE_MESSAGES[kind]}
        confirmLabel="Delete"
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={closeAction}
      />
    </>
  );
}
