import type { ReactElement } from 'react';
import { AuthLayout } from '../components/auth/AuthLayout';
import { OpenInAppButton } from '../components/auth/OpenInAppButton';
import { SignedOutJoinForm } from '../components/invites/SignedOutJoinForm';
import { useJoinFlow } from '../context/JoinFlowContext';
import type { RootScreenProps } from '../navigation/types';

export function SignedOutJoinScreen({ navigation, route }: RootScreenProps<'Join'>): ReactElement {
  const { clearPendingCode } = useJoinFlow();
  const openSignIn = (): void => navigation.popTo('SignIn');
  return (
    <AuthLayout
      title="Join your team"
      description="You'll need an account with the e-mail address that your invite was sent to."
      footerAction={{ label: 'Not now', onPress: () => void clearPendingCode().then(openSignIn) }}
    >
      <SignedOutJoinForm
        initialCode={route.params?.code}
        onSignUp={() => navigation.navigate('SignUp')}
        onSignIn={openSignIn}
      />
      {route.params?.code ? <OpenInAppButton /> : null}
    </AuthLayout>
  );
}
