import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BusinessSettings } from '../components/account/BusinessSettings';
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

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const member = useMember();
  // A promotion causes no 403, so nothing else would prompt a refresh.
  useRefetchOnFocus(useAuth().refreshMember);

  return (
    <Screen scroll grouped header={<Header title="Account" />}>
      <ProfileSummary member={member} />
      {member.businessName !== null && <BusinessSettings businessName={member.businessName} />}
      <ReminderSettings />
      {member.businessName !== null && <SuggestionSettings />}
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
      <ShortcutsSetting />
      <LeavingSettings />
      <SignOutButton />
    </Screen>
  );
}
