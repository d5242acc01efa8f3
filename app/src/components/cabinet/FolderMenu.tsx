import { isAlwaysSensitive, type Folder } from '@drawerful/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useCabinetActions } from '../../hooks/useCabinetActions';
import { showErrorToast } from '../../utils/toast';
import { Dialog } from '../common';
import type { SheetAction } from '../common/ActionSheet';
import { ContainerMenu } from './ContainerMenu';

const MARK_TEXT = {
  action: 'Mark as sensitive',
  message:
    'Only owners and people with access to sensitive papers will see this folder and its papers.',
  confirmLabel: 'Mark',
};

const CLEAR_TEXT = {
  action: 'Clear the sensitive mark',
  message:
    'Colleagues will see this folder and its new papers. The papers already in it stay sensitive.',
  confirmLabel: 'Clear',
};

interface FolderMenuProps {
  folder: Folder;
  visible: boolean;
  onClose(): void;
}

export function FolderMenu({ folder, visible, onClose }: FolderMenuProps): ReactElement {
  const actions = useCabinetActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const sensitivityChange = useMutation({
    mutationFn: () => actions.setFolderSensitivity(folder.id, !folder.sensitive),
    onError: (error) => showErrorToast(getErrorMessage(error)),
    onSettled: () => setIsConfirming(false),
  });
  const text = folder.sensitive ? CLEAR_TEXT : MARK_TEXT;
  const sensitivityAction: SheetAction = {
    label: text.action,
    icon: 'shield-lock',
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <ContainerMenu
        kind="folder"
        container={folder}
        visible={visible}
        extraActions={isAlwaysSensitive(folder) ? [] : [sensitivityAction]}
        onRename={(name) => actions.renameFolder(folder.id, name)}
        onDelete={() => actions.deleteFolder(folder.id)}
        onClose={onClose}
      />
      <Dialog
        visible={isConfirming}
        icon="shield-lock"
        title={`${text.action}?`}
        message={text.message}
        confirmLabel={text.confirmLabel}
        loading={sensitivityChange.isPending}
        onConfirm={() => sensitivityChange.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
