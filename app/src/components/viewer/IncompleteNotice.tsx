import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useFinishUpload } from '../../hooks/useFinishUpload';
import { formatCount } from '../../utils/format';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { Dialog, Notice } from '../common';

export function IncompleteNotice({ document }: { document: DocumentDetail }): ReactElement {
  const { mutate, isPending } = useFinishUpload();
  const [isConfirming, setIsConfirming] = useState(false);
  const finishAction = { label: 'Mark complete', onPress: () => setIsConfirming(true) };

  function finishUpload(): void {
    mutate(document.id, {
      onSuccess: () => showSuccessToast('Marked complete'),
      onError: (error) => showErrorToast(getErrorMessage(error)),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="alert"
        message="Some pages never arrived. Open Drawerful on the device that sent them, or use Add page."
        action={document.pageCount > 0 ? finishAction : undefined}
      />
      <Dialog
        visible={isConfirming}
        icon="check-circle"
        title="Mark this paper complete?"
        message={`It has ${formatCount(document.pageCount, 'page')}. Pages that arrive later are still added.`}
        confirmLabel="Mark complete"
        loading={isPending}
        onConfirm={finishUpload}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
