import type { ReactElement } from 'react';
import { AuthLayout } from '../components/auth/AuthLayout';
import { CreateBusinessForm } from '../components/auth/CreateBusinessForm';
import { useMember } from '../context/AuthContext';
import { useSignOut } from '../hooks/useSignOut';

export function CreateBusinessScreen(): ReactElement {
  const member = useMember();
  const signOut = useSignOut();
  return (
    <AuthLayout
      title="Create your business"
      description="Your cabinet starts with one drawer and ready-made folders for bills, taxes, insurance and more."
      footerText={`Signed in as ${member.email}`}
      footerAction={{ label: 'Sign out', onPress: signOut.mutate }}
    >
      <CreateBusinessForm />
    </AuthLayout>
  );
}
