import type { Invite } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { ActionBar, Button, Card, EmptyState, Header, Screen } from '../components/common';
import { InviteCodeCard } from '../components/invites/InviteCodeCard';
import { InviteForm } from '../components/invites/InviteForm';
import { useMember } from '../context/AuthContext';
import type { RootScreenProps } from '../navigation/types';

export function InviteScreen({ navigation }: RootScreenProps<'Invite'>): ReactElement {
  const { role } = useMember();
  const [invite, setInvite] = useState<Invite | null>(null);
  const header = <Header title="Invite" onBack={navigation.goBack} />;
  const showForm = (): void => setInvite(null);

  if (role !== 'owner') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock-outline"
          title="Only owners can invite"
          hint="Ask an owner to invite your colleague."
        />
      </Screen>
    );
  }
  if (!invite) return <InviteForm header={header} onCreated={setInvite} />;

  const footer = (
    <ActionBar direction="row">
      <Button label="Invite another" variant="secondary" onPress={showForm} />
      <Button label="Done" onPress={() => navigation.popTo('Team')} />
    </ActionBar>
  );
  return (
    <Screen scroll header={header} footer={footer}>
      <Card>
        <InviteCodeCard invite={invite} onRevoked={showForm} />
      </Card>
    </Screen>
  );
}
