import type { DocumentDetail } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useAccessCheck } from '../../hooks/useAccessCheck';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import { useHasSensitiveAccess } from '../../hooks/useHasSensitiveAccess';
import { useItemMenu } from '../../hooks/useItemMenu';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { Dialog, SwitchRow } from '../common';

const MARK_DIALOG = {
  title: 'Mark as sensitive?',
  message: "You don't have access to sensitive papers, so you won't be able to open it again.",
  confirmLabel: 'Mark',
};

const CLEAR_DIALOG = {
  title: 'Clear the sensitive mark?',
  message: 'Colleagues will no longer need access to sensitive papers to open it.',
  confirmLabel: 'Clear',
};

interface SensitiveSwitchProps {
  /** A filed document. A Filing Basket entry has this switch in its filing form. */
  document: DocumentDetail;
  onAccessLost(): void;
}

export function SensitiveSwitch({ document, onAccessLost }: SensitiveSwitchProps): ReactElement {
  const hasSensitiveAccess = useHasSensitiveAccess();
  const isFolderSensitive = useFilingFolder(document.folderId)?.sensitive ?? false;
  const { mutate: updateDocument, isPending } = useUpdateDocument();
  const checkAccess = useAccessCheck(document.id);
  const confirmation = useItemMenu<{ sensitive: boolean }>();
  const isConfirmingMark = confirmation.item?.sensitive ?? false;

  function saveSensitivity(sensitive: boolean): void {
    updateDocument(
      { documentId: document.id, changes: { sensitive } },
      {
        onSuccess() {
          showSuccessToast(sensitive ? 'Marked sensitive' : 'No longer sensitive');
          if (hasSensitiveAccess) return;
          // The resulting 403 evicts the document and its pages from the caches.
          checkAccess();
          onAccessLost();
        },
        onError: (error) => showErrorToast(getErrorMessage(error)),
        onSettled: confirmation.close,
      },
    );
  }

  function handleValueChange(sensitive: boolean): void {
    if (sensitive && hasSensitiveAccess) saveSensitivity(true);
    else confirmation.open({ sensitive });
  }

  return (
    <>
      <SwitchRow
        label="Sensitive"
        description={
          isFolderSensitive
            ? 'Everything in this folder is sensitive.'
            : 'Only for people with sensitive access.'
        }
        value={document.sensitive}
        disabled={isFolderSensitive}
        onValueChange={handleValueChange}
      />
      <Dialog
        {...(isConfirmingMark ? MARK_DIALOG : CLEAR_DIALOG)}
        visible={confirmation.isOpen}
        icon="shield-lock"
        loading={isPending}
        onConfirm={() => saveSensitivity(isConfirmingMark)}
        onCancel={confirmation.close}
      />
    </>
  );
}
