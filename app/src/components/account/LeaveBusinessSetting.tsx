import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useMember } from '../../context/AuthContext';
import { useLeaveBusiness } from '../../hooks/useMemberActions';
import { useOwnership } from '../../hooks/useOwnership';
import { Dialog, Notice, SettingsRow } from '../common';
import { LastOwnerDialog } from './LastOwnerDialog';
import { UnsentPapersNotice } from './UnsentPapersNotice';

export function LeaveBusinessSetting(): ReactElement {
  const { businessName } = useMember();
  const { isLastOwner } = useOwnership();
  const mutation = useLeaveBusiness();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="logout"
        tone="error"
        title="Leave the business"
        subtitle="You keep your account"
        onPress={() => setIsOpen(true)}
      />
      <LastOwnerDialog visible={isOpen && isLastOwner} onClose={() => setIsOpen(false)} />
      <Dialog
        destructive
        visible={isOpen && !isLastOwner}
        icon="logout"
        title={`Leave ${businessName}?`}
        message="You lose access right away and need a new invite to come back. Your papers and history stay."
        confirmLabel="Leave"
        loading={mutation.isPending}
        onConfirm={() => mutation.mutate()}
        onCancel={() => setIsOpen(false)}
        onClosed={mutation.reset}
      >
        <UnsentPapersNotice />
        {mutation.isError && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
      </Dialog>
    </>
  );
}
