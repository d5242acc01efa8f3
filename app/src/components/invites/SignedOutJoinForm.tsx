import { acceptInviteBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useJoinFlow } from '../../context/JoinFlowContext';
import { Button } from '../common';
import { InviteCodeField } from './InviteCodeField';

interface SignedOutJoinFormProps {
  initialCode?: string;
  onSignUp(): void;
  onSignIn(): void;
}

/** Stores an invite code for use after sign-up or sign-in. */
export function SignedOutJoinForm({
  initialCode = '',
  onSignUp,
  onSignIn,
}: SignedOutJoinFormProps): ReactElement {
  const { savePendingCode } = useJoinFlow();
  const form = useForm({
    resolver: zodResolver(acceptInviteBodySchema),
    values: { code: initialCode },
  });

  function submitCode(onSaved: () => void): void {
    void form.handleSubmit(({ code }) => savePendingCode(code).then(onSaved))();
  }

  return (
    <>
      <InviteCodeField control={form.control} onSubmit={() => submitCode(onSignUp)} />
      <Button label="Create an account" onPress={() => submitCode(onSignUp)} />
      <Button
        label="I already have an account"
        variant="secondary"
        onPress={() => submitCode(onSignIn)}
      />
    </>
  );
}
