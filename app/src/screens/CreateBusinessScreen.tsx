import type { ReactElement } from 'react';
import { DeleteAccountButton } from '../components/account/DeleteAccountButton';
import { AuthLayout } from '../components/auth/AuthLayout';
import { CreateBusinessForm } from '../components/auth/CreateBusinessForm';
import { Button } from '../components/common';
import { useMember } from '../context/AuthContext';
import { useSignOut } from '../hooks/useSignOut';
import type { RootScreenProps } from '../navigation/types';

export function CreateBusinessScreen({
  navigation,
}: RootScreenProps<'CreateBusiness'>): ReactElement {
  const member = useMember();
  const signOut = useSignOut();
  return (
    <AuthLayout
      title="Create your business"
      description="Your cabinet starts with one drawer and ready-made folders for bills, taxes, insurance and more."
      footerText={`Signed in as ${member.email}`}
      footerAction={{ label: 'Sign out', onPress: signOut.mutate }}
      belowFooter={<DeleteAccountButton />}
    >
      <CreateBusinessForm />
      <Button
        label="I have an invite code"
        variant="secondary"
        onPress={() => navigation.navigate('Join')}
      />
    </AuthLayout>
  );
}
