import { emailLinkBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAuth } from '../../context/AuthContext';
import { useOfferPassword } from '../../context/PasswordOfferContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useResendCode } from '../../hooks/useResendCode';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { getDeviceTimeZone } from '../../utils/deviceTimeZone';
import { Button, FormTextField, Notice } from '../common';

const codeFormSchema = emailLinkBodySchema.pick({ code: true }).required();

interface EmailCodeFormProps {
  email: string;
  /** The code of an opened link. Only a button press submits it, because mail scanners open links. */
  initialCode?: string;
}

export function EmailCodeForm({ email, initialCode = '' }: EmailCodeFormProps): ReactElement {
  const styles = useStyles(createStyles);
  const { signInWithCode } = useAuth();
  const offerPassword = useOfferPassword();
  const resendCode = useResendCode(email);
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: initialCode },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ code }) => {
      await signInWithCode({ email, code, timeZone: getDeviceTimeZone() });
      offerPassword();
    },
    { invalid_code: 'code' },
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={initialCode === ''}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        style={styles.codeInput}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label="Sign in" loading={isSubmitting} onPress={submitForm} />
      <Button
        label="Send a new code"
        variant="secondary"
        loading={resendCode.isPending}
        onPress={() => resendCode.mutate(undefined, { onSuccess: () => form.reset({ code: '' }) })}
      />
    </>
  );
}

const createStyles = defineStyles(({ spacing, typography }) => ({
  codeInput: {
    fontSize: typography.headline.fontSize,
    fontWeight: typography.headline.fontWeight,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
}));
