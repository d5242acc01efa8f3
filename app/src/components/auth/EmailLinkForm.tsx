import { emailLinkBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApi } from '../../context/ApiContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Button, FormTextField, Notice } from '../common';
import { EMAIL_FIELD_PROPS } from './fieldProps';

interface EmailLinkFormProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function EmailLinkForm({ initialEmail, onSent }: EmailLinkFormProps): ReactElement {
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(emailLinkBodySchema),
    defaultValues: { email: initialEmail },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async ({ email }) => {
    await api.auth.requestEmailLink(email);
    onSent(email);
  });

  return (
    <>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label="Send link" loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
