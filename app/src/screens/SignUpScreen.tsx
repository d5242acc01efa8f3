import type { ReactElement } from 'react';
import { AuthLayout } from '../components/auth/AuthLayout';
import { SignUpForm } from '../components/auth/SignUpForm';
import type { RootScreenProps } from '../navigation/types';

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>): ReactElement {
  return (
    <AuthLayout
      title="Sign up"
      footerText="Already have an account?"
      footerAction={{ label: 'Sign in', onPress: () => navigation.popTo('SignIn') }}
    >
      <SignUpForm
        onEmailLinkPress={(email) =>
          navigation.navigate('EmailLink', email ? { email } : undefined)
        }
      />
    </AuthLayout>
  );
}
