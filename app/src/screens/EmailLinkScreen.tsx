import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { AuthLayout } from '../components/auth/AuthLayout';
import { EmailCodeForm } from '../components/auth/EmailCodeForm';
import { EmailLinkForm } from '../components/auth/EmailLinkForm';
import { OpenInAppButton } from '../components/auth/OpenInAppButton';
import type { RootScreenProps } from '../navigation/types';

export function EmailLinkScreen({ navigation, route }: RootScreenProps<'EmailLink'>): ReactElement {
  const { email = '', code } = route.params ?? {};
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const backAction = { label: 'Use a password instead', onPress: () => navigation.popTo('SignIn') };

  if (email && code) {
    return (
      <AuthLayout
        title="Finish signing in"
        description={`You're signing in as ${email}.`}
        footerAction={backAction}
      >
        <EmailCodeForm key={code} email={email} initialCode={code} />
        <OpenInAppButton />
      </AuthLayout>
    );
  }

  if (recipientEmail) {
    return (
      <AuthLayout
        title="Check your e-mail"
        description={`Open the link we sent to ${recipientEmail}, or type the code here. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        footerAction={{ label: 'Use another address', onPress: () => setRecipientEmail(null) }}
      >
        <EmailCodeForm email={recipientEmail} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title="Get a sign-in link"
      description="No password needed. Once you're in, you can choose a new one."
      footerAction={backAction}
    >
      <EmailLinkForm initialEmail={email} onSent={setRecipientEmail} />
    </AuthLayout>
  );
}
