import { acceptInviteBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { hasErrorCode } from '../../api/errors';
import { useJoinFlow } from '../../context/JoinFlowContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSignOut } from '../../hooks/useSignOut';
import { Button, Notice } from '../common';
import { InviteCodeField } from './InviteCodeField';

/** Accepts an invite as the signed-in account. */
export function JoinForm({ initialCode = '' }: { initialCode?: string }): ReactElement {
  const { joinBusiness, savePendingCode, clearPendingCode } = useJoinFlow();
  const signOut = useSignOut();
  const join = useMutation({ mutationFn: joinBusiness });
  const form = useForm({
    resolver: zodResolver(acceptInviteBodySchema),
    values: { code: initialCode },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    ({ code }) => join.mutateAsync(code),
    { invite_not_found: 'code' },
  );
  const mismatchedCode = hasErrorCode(join.error, 'invite_email_mismatch') && join.variables;

  useEffect(() => {
    void clearPendingCode();
  }, [clearPendingCode]);

  async function switchAccount(code: string): Promise<void> {
    await savePendingCode(code);
    signOut.mutate();
  }

  return (
    <>
      <InviteCodeField control={form.control} onSubmit={submitForm} />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label="Join" loading={isSubmitting} onPress={submitForm} />
      {mismatchedCode && (
        <Button
          label="Use another account"
          variant="secondary"
          loading={signOut.isPending}
          onPress={() => void switchAccount(mismatchedCode)}
        />
      )}
    </>
  );
}
