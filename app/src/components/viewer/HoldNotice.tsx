import type { DocumentDetail, HoldReason } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useReleaseHold } from '../../hooks/useReleaseHold';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { Dialog, Notice } from '../common';

const HOLD_MESSAGES: Record<HoldReason, string> = {
  unread: "Held from the team: its pages haven't been read yet.",
  personal: 'Held from the team: it looks like an HR, payroll, medical, ID or legal paper.',
  unrecognized: "Held from the team: Drawerful can't tell what one of its pages is.",
};

interface HoldNoticeProps {
  document: DocumentDetail;
  reason: HoldReason;
}

export function HoldNotice({ document, reason }: HoldNoticeProps): ReactElement {
  const { mutate, isPending } = useReleaseHold();
  const [isConfirming, setIsConfirming] = useState(false);

  function releaseHold(): void {
    mutate(document.id, {
      onSuccess: () => showSuccessToast('Released'),
      onError: (error) => showErrorToast(getErrorMessage(error)),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <Notice
        icon="eye-off"
        message={HOLD_MESSAGES[reason]}
        action={{ label: 'Release', onPress: () => setIsConfirming(true) }}
      />
      <Dialog
        visible={isConfirming}
        icon="eye"
        title="Release this paper?"
        message={
          document.sensitive
            ? "It's also marked sensitive, so only its sender and owners will see it in the Filing Basket."
            : 'Colleagues without access to sensitive papers will see it in the Filing Basket. Check every page for personal details first.'
        }
        confirmLabel="Release"
        loading={isPending}
        onConfirm={releaseHold}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
