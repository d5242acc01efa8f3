import type { PendingInvite } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useRevokeInvite } from '../../hooks/useInvites';
import { showSuccessToast } from '../../utils/toast';
import { Button, Dialog, Notice } from '../common';

interface RevokeInviteButtonProps {
  invite: PendingInvite;
  /** Called after the dialog has closed, because iOS dismisses one modal at a time. */
  onRevoked(): void;
}

export function RevokeInviteButton({ invite, onRevoked }: RevokeInviteButtonProps): ReactElement {
  const revocation = useRevokeInvite();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function handleDialogClosed(): void {
    if (revocation.isSuccess) {
      showSuccessToast('Invite revoked');
      onRevoked();
    }
    revocation.reset();
  }

  return (
    <>
      <Button label="Revoke invite" variant="dangerText" onPress={() => setIsConfirming(true)} />
      <Dialog
        destructive
        visible={isConfirming}
        icon="account-remove"
        title="Revoke this invite?"
        message={`${invite.email} won't be able to join with this code.`}
        confirmLabel="Revoke"
        loading={revocation.isPending}
        onConfirm={() => revocation.mutate(invite.id, { onSuccess: closeDialog })}
        onCancel={closeDialog}
        onClosed={handleDialogClosed}
      >
        {revocation.error && <Notice tone="error" message={getErrorMessage(revocation.error)} />}
      </Dialog>
    </>
  );
}
