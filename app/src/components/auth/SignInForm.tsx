import type { ReactElement } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import type { LogInBody } from '../../api/services/authApi';
import { useAuth } from '../../context/AuthContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Button, FormTextField, Notice } from '../common';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from './fieldProps';

interface SignInFormProps {
  /** Receives the unvalidated text of the e-mail field. */
  onEmailLinkPress(email: string): void;
}

/** Imports the schema on submit, which keeps zod out of the first screen's scripts. */
const validateCredentials: Resolver<LogInBody> = (values, context, options) =>
  import('./signInResolver').then(
    ({ signInResolver }) => signInResolver(values, context, options),
    // The server applies the same schema, and the request reports a lost connection.
    () => ({ values, errors: {} }),
  );

export function SignInForm({ onEmailLinkPress }: SignInFormProps): ReactElement {
  const styles = useStyles(createStyles);
  const { signIn } = useAuth();
  const form = useForm({
    resolver: validateCredentials,
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, signIn);
  const openEmailLink = (): void => onEmailLinkPress(form.getValues('email'));

  return (
    <>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        compact
        label="Forgot password?"
        variant="text"
        onPress={openEmailLink}
        style={styles.forgotPasswordButton}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label="Sign in" loading={isSubmitting} onPress={submitForm} />
      <Button label="E-mail me a link" icon="email" variant="secondary" onPress={openEmailLink} />
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  forgotPasswordButton: { alignSelf: 'flex-end', margin: -spacing.ms },
}));
