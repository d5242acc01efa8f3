import type { ReactElement } from 'react';
import { NameSetting } from '../components/account/NameSetting';
import { PasswordSetting } from '../components/account/PasswordSetting';
import { ProfileSummary } from '../components/account/ProfileSummary';
import { SignOutButton } from '../components/account/SignOutButton';
import { Header, Screen, SettingsGroup, SettingsRow } from '../components/common';
import { useMember } from '../context/AuthContext';

export function AccountScreen(): ReactElement {
  const member = useMember();
  return (
    <Screen scroll grouped header={<Header title="Account" />}>
      <ProfileSummary member={member} />
      <SettingsGroup title="Profile">
        <NameSetting />
        <PasswordSetting />
      </SettingsGroup>
      {member.businessName !== null && (
        <SettingsGroup title="Business">
          <SettingsRow
            icon="domain"
            tone="orange"
            title={member.businessName}
            subtitle={member.role === 'owner' ? "You're an owner" : "You're a member"}
          />
        </SettingsGroup>
      )}
      <SignOutButton />
    </Screen>
  );
}
