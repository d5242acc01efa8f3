import type { Member } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useMember } from '../../context/AuthContext';
import type { MemberRemoval } from '../../hooks/useMemberActions';
import { Button, Dialog, Notice } from '../common';
import { AssigneeField } from '../review/AssigneeField';

interface RemoveMemberButtonProps {
  member: Member;
  mutation: MemberRemoval;
}

export function RemoveMemberButton({ member, mutation }: RemoveMemberButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const currentMember = useMember();
  const [reassignTo, setReassignTo] = useState(currentMember.id);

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
        onConfirm={() => mutation.mutate({ reassignTo })}
        onCancel={() => setIsConfirming(false)}
      >
        <AssigneeField
          label="Who takes their Review Basket?"
          hint="Papers this person can't see go to an owner."
          value={reassignTo}
          excludedMemberId={member.id}
          onChange={setReassignTo}
        />
        {mutation.isError && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
      </Dialog>
    </>
  );
}
