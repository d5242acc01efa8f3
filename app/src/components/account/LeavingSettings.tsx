import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnership } from '../../hooks/useOwnership';
import { SettingsGroup, SettingsRow } from '../common';
import { DeleteAccountSetting } from './DeleteAccountSetting';
import { LeaveBusinessSetting } from './LeaveBusinessSetting';

/** The only member of a business cannot leave it, but an invite can replace it while it is empty. */
export function LeavingSettings(): ReactElement {
  const navigation = useNavigation();
  const { isOnlyMember } = useOwnership();
  return (
    <SettingsGroup title="Leaving">
      {isOnlyMember ? (
        <SettingsRow
          icon="account-arrow-right"
          tone="info"
          title="Join another business"
          subtitle="Enter an invite code"
          onPress={() => navigation.navigate('Join')}
        />
      ) : (
        <LeaveBusinessSetting />
      )}
      <DeleteAccountSetting />
    </SettingsGroup>
  );
}
