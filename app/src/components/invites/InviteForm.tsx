import { createInviteBodySchema, type Invite } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCreateInvite } from '../../hooks/useInvites';
import { ActionBar, Button, FormTextField, Notice, Screen } from '../common';
import { UnsavedChangesGuard } from '../layout/UnsavedChangesGuard';
import { AccessEditor } from '../team/AccessEditor';
import { findScopeError } from '../team/accessScope';

const inviteFormSchema = createInviteBodySchema.pick({ email: true }).extend({
  access: createInviteBodySchema
    .omit({ email: true })
    .required({ sensitiveAccess: true })
    .extend({ isChoosingFolders: z.boolean() })
    .superRefine((access, context) => {
      const message = findScopeError(access);
      if (message) context.addIssue({ code: 'custom', message });
    }),
});

interface InviteFormProps {
  header: ReactNode;
  onCreated(invite: Invite): void;
}

export function InviteForm({ header, onCreated }: InviteFormProps): ReactElement {
  const { mutateAsync: createInvite } = useCreateInvite();
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: {
      email: '',
      access: { role: 'member', sensitiveAccess: false, isChoosingFolders: false },
    },
  });
  const { field: accessField, fieldState: accessState } = useController({
    control: form.control,
    name: 'access',
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    // `parse` strips `isChoosingFolders`, which is not part of the request.
    async ({ email, access }) =>
      onCreated(await createInvite(createInviteBodySchema.parse({ email, ...access }))),
    { already_member: 'email' },
  );

  const footer = (
    <ActionBar
      direction="row"
      notice={errorMessage && <Notice tone="error" message={errorMessage} />}
    >
      <Button label="Send invite" loading={isSubmitting} onPress={submitForm} />
    </ActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      <FormTextField
        control={form.control}
        name="email"
        label="Their e-mail address"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <AccessEditor
        value={accessField.value}
        scopeError={accessState.error?.message}
        onChange={accessField.onChange}
      />
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  );
}
