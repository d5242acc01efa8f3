import type { ReactElement } from 'react';
import { AuthLayout } from '../components/auth/AuthLayout';
import { ServerAddressSetting } from '../components/auth/ServerAddressSetting';
import { SignInForm } from '../components/auth/SignInForm';
import { Button } from '../components/common';
import type { RootScreenProps } from '../navigation/types';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  return (
    <AuthLayout
      title="Sign in"
      footerText="New to Drawerful?"
      footerAction={{ label: 'Sign up', onPress: () => navigation.navigate('SignUp') }}
      belowFooter={
        <>
          <Button
            compact
            label="I have an invite code"
            variant="text"
            onPress={() => navigation.navigate('Join')}
          />
          <ServerAddressSetting />
        </>
      }
    >
      <SignInForm
        onEmailLinkPress={(email) =>
          navigation.navigate('EmailLink', email ? { email } : undefined)
        }
      />
    </AuthLayout>
  );
}
