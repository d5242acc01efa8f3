import { signUpBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAuth } from '../../context/AuthContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getDeviceTimeZone } from '../../utils/deviceTimeZone';
import { Button, FormTextField, Notice } from '../common';
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from './fieldProps';

interface SignUpFormProps {
  /** Receives the unvalidated text of the e-mail field. */
  onEmailLinkPress(email: string): void;
}

export function SignUpForm({ onEmailLinkPress }: SignUpFormProps): ReactElement {
  const { signUp } = useAuth();
  const form = useForm({
    resolver: zodResolver(signUpBodySchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    (values) => signUp({ ...values, timeZone: getDeviceTimeZone() }),
    { email_taken: 'email' },
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label="Create account" loading={isSubmitting} onPress={submitForm} />
      <Button
        label="E-mail me a link"
        icon="email"
        variant="secondary"
        onPress={() => onEmailLinkPress(form.getValues('email'))}
      />
    </>
  );
}
