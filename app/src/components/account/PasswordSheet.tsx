import { logInBodySchema, setPasswordBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApi } from '../../context/ApiContext';
import { useAuth } from '../../context/AuthContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showSuccessToast } from '../../utils/toast';
import { CURRENT_PASSWORD_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../auth/fieldProps';
import { AppText, Button, ButtonRow, FormTextField, Notice, Sheet } from '../common';

const TITLES = { change: 'Change password', create: 'Set a password', offer: 'Choose a password?' };

/** Rejects a blank `currentPassword`. The value is undefined when the field is not shown. */
const passwordFormSchema = setPasswordBodySchema.extend({
  currentPassword: logInBodySchema.shape.password.optional(),
});

interface PasswordSheetProps {
  /** `offer` follows a sign-in with a mailed code. Only `change` asks for the current password. */
  mode: keyof typeof TITLES;
  visible: boolean;
  onClose(): void;
}

export function PasswordSheet({ mode, visible, onClose }: PasswordSheetProps): ReactElement {
  const api = useApi();
  const { refreshMember } = useAuth();
  const needsCurrentPassword = mode === 'change';
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    values: { currentPassword: needsCurrentPassword ? '' : undefined, password: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (body) => {
      await api.account.setPassword(body);
      await refreshMember();
      onClose();
      showSuccessToast('Password saved');
    },
    needsCurrentPassword ? { wrong_password: 'currentPassword' } : {},
  );

  return (
    <Sheet
      visible={visible}
      title={TITLES[mode]}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <ButtonRow>
          {mode === 'offer' && <Button label="Not now" variant="outline" onPress={onClose} />}
          <Button label="Save password" loading={isSubmitting} onPress={submitForm} />
        </ButtonRow>
      }
      onOpened={() => form.setFocus(needsCurrentPassword ? 'currentPassword' : 'password')}
      onClose={onClose}
      onClosed={() => form.reset()}
    >
      {mode === 'offer' && (
        <AppText color="textSecondary">
          You're signed in. Choose a new password for next time, or keep signing in by e-mail.
        </AppText>
      )}
      {needsCurrentPassword && (
        <FormTextField
          {...CURRENT_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign out, then choose “Forgot password?”"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}
