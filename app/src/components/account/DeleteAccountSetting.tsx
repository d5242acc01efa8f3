import { useState, type ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useOwnership } from '../../hooks/useOwnership';
import { Notice, SettingsRow } from '../common';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LastOwnerDialog } from './LastOwnerDialog';

export function DeleteAccountSetting(): ReactElement {
  const { businessName } = useMember();
  const { isLastOwner, isOnlyMember } = useOwnership();
  const [isOpen, setIsOpen] = useState(false);
  const needsNewOwner = isLastOwner && !isOnlyMember;

  return (
    <>
      <SettingsRow
        icon="account-remove"
        tone="error"
        title="Delete account"
        subtitle="Your papers stay with the business"
        onPress={() => setIsOpen(true)}
      />
      <LastOwnerDialog visible={isOpen && needsNewOwner} onClose={() => setIsOpen(false)} />
      <DeleteAccountSheet visible={isOpen && !needsNewOwner} onClose={() => setIsOpen(false)}>
        {isOnlyMember && (
          <Notice
            tone="warning"
            message={`You're the only person in ${businessName}, so nobody will be able to open its papers again. Download what you need first.`}
          />
        )}
      </DeleteAccountSheet>
    </>
  );
}
