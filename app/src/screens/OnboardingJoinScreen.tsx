import type { ReactElement } from 'react';
import { AuthLayout } from '../components/auth/AuthLayout';
import { JoinForm } from '../components/invites/JoinForm';
import { useMember } from '../context/AuthContext';
import type { RootScreenProps } from '../navigation/types';

export function OnboardingJoinScreen({ navigation, route }: RootScreenProps<'Join'>): ReactElement {
  const { email } = useMember();
  return (
    <AuthLayout
      title="Join your team"
      description={`You're joining as ${email}.`}
      footerText="No invite?"
      footerAction={{
        label: 'Create a business',
        onPress: () => navigation.popTo('CreateBusiness'),
      }}
    >
      <JoinForm initialCode={route.params?.code} />
    </AuthLayout>
  );
}
