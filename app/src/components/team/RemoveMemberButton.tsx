import type { Member } from '@drawerful/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { Button, Dialog, Notice } from '../common';

interface RemoveMemberButtonProps {
  member: Member;
  mutation: UseMutationResult<void, Error, void>;
}

export function RemoveMemberButton({ member, mutation }: RemoveMemberButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Remove from team"
        icon="account-remove"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        destructive
        visible={isConfirming && !mutation.isSuccess}
        icon="account-remove"
        title={`Remove ${member.displayName}?`}
        message="They lose access right away and come off every lock. Their papers and history stay."
        confirmLabel="Remove"
        loading={mutation.isPending}
        onConfirm={() => mutation.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {mutation.isError && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
      </Dialog>
    </>
  );
}
