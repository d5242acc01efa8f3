import type { ReactElement } from 'react';
import { ActionBar, Button, Header, Screen } from '../components/common';
import { PendingInvites } from '../components/invites/PendingInvites';
import { MemberList } from '../components/team/MemberList';
import { OwnerOnly } from '../components/team/OwnerOnly';
import { useMember } from '../context/AuthContext';
import { useLayout } from '../hooks/useLayout';
import type { RootScreenProps } from '../navigation/types';

export function TeamScreen({ navigation }: RootScreenProps<'Team'>): ReactElement {
  const { businessName } = useMember();
  const { isWide } = useLayout();
  return (
    <OwnerOnly title="Team">
      <Screen
        scroll
        header={
          <Header
            title="Team"
            subtitle={businessName ?? undefined}
            onBack={isWide ? undefined : navigation.goBack}
          />
        }
        footer={
          <ActionBar direction="row">
            <Button
              label="Invite"
              icon="account-plus"
              onPress={() => navigation.navigate('Invite')}
            />
          </ActionBar>
        }
      >
        <MemberList />
        <PendingInvites />
      </Screen>
    </OwnerOnly>
  );
}
