import { useState, type ReactElement } from 'react';
import { useAuth, useMember } from '../../context/AuthContext';
import { NameSheet, SettingsRow } from '../common';

export function NameSetting(): ReactElement {
  const member = useMember();
  const { updateMember } = useAuth();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SettingsRow
        icon="account"
        title="Name"
        subtitle={member.displayName}
        onPress={() => setIsEditing(true)}
      />
      <NameSheet
        visible={isEditing}
        title="Change name"
        label="Your name"
        hint="Your team sees this in each paper's history."
        initialName={member.displayName}
        submitLabel="Save"
        onSubmit={(displayName) => updateMember({ displayName })}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
