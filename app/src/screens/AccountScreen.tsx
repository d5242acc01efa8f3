import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackupStatusRow } from '../components/account/BackupStatusRow';
import { LeavingSettings } from '../components/account/LeavingSettings';
import { NameSetting } from '../components/account/NameSetting';
import { PasswordSetting } from '../components/account/PasswordSetting';
import { ProfileSummary } from '../components/account/ProfileSummary';
import { ReminderSettings } from '../components/account/ReminderSettings';
import { SignOutButton } from '../components/account/SignOutButton';
import { SuggestionSettings } from '../components/account/SuggestionSettings';
import { Header, Screen, SettingsGroup, SettingsRow } from '../components/common';
import { ShortcutsSetting } from '../components/shortcuts/ShortcutsSetting';
import { useAuth, useMember } from '../context/AuthContext';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { OWNER_SCREENS } from '../navigation/ownerScreens';

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const member = useMember();
  // A promotion causes no 403, so nothing else would prompt a refresh.
  useRefetchOnFocus(useAuth().refreshMember);

  return (
    <Screen scroll grouped header={<Header title="Account" />}>
      <ProfileSummary member={member} />
      <SettingsGroup title="Profile">
        <NameSetting />
        <PasswordSetting />
        <SettingsRow
          icon="devices"
          tone="info"
          title="Signed-in devices"
          subtitle="See where you're signed in"
          onPress={() => navigation.navigate('Devices')}
        />
      </SettingsGroup>
      <ReminderSettings />
      {member.businessName !== null && <SuggestionSettings />}
      {member.businessName !== null && (
        <SettingsGroup title="Business">
          <SettingsRow
            icon="domain"
            tone="orange"
            title={member.businessName}
            subtitle={member.role === 'owner' ? "You're an owner" : "You're a member"}
          />
          <SettingsRow
            icon="cloud-upload"
            tone="success"
            title="Sent"
            subtitle="What this device sent, and when it arrived"
            onPress={() => navigation.navigate('Sent')}
          />
          <SettingsRow
            icon="download"
            tone="teal"
            title="Export"
            subtitle="Download a folder, a drawer or everything"
            onPress={() => navigation.navigate('Export')}
          />
          {member.role === 'owner' &&
            OWNER_SCREENS.map(({ name, description, icon, tone }) => (
              <SettingsRow
                key={name}
                icon={icon}
                tone={tone}
                title={name}
                subtitle={description}
                onPress={() => navigation.navigate(name)}
              />
            ))}
          {member.role === 'owner' && <BackupStatusRow />}
        </SettingsGroup>
      )}
      <ShortcutsSetting />
      <LeavingSettings />
      <SignOutButton />
    </Screen>
  );
}
