import { nameBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAuth } from '../../context/AuthContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Button, FormTextField, Notice } from '../common';

export function CreateBusinessForm(): ReactElement {
  const { createBusiness } = useAuth();
  const form = useForm({ resolver: zodResolver(nameBodySchema), defaultValues: { name: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, ({ name }) =>
    createBusiness(name),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Business name"
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label="Create business" loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
