import { useState, type ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { SettingsRow } from '../common';
import { PasswordSheet } from './PasswordSheet';

export function PasswordSetting(): ReactElement {
  const { hasPassword } = useMember();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SettingsRow
        icon="key"
        tone="info"
        title="Password"
        subtitle={hasPassword ? 'Change your password' : 'Not set. You sign in by e-mail.'}
        onPress={() => setIsEditing(true)}
      />
      <PasswordSheet
        mode={hasPassword ? 'change' : 'create'}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
