import { deleteAccountBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApi } from '../../context/ApiContext';
import { useAuth, useMember } from '../../context/AuthContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showSuccessToast } from '../../utils/toast';
import { CURRENT_PASSWORD_FIELD_PROPS } from '../auth/fieldProps';
import { AppText, Button, FormTextField, Notice, Sheet } from '../common';

interface DeleteAccountSheetProps extends PropsWithChildren {
  visible: boolean;
  onClose(): void;
}

/** `children` are additional warnings, rendered above the password field. */
export function DeleteAccountSheet({
  visible,
  children,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const api = useApi();
  const { refreshMember } = useAuth();
  const { hasPassword } = useMember();
  const form = useForm({
    resolver: zodResolver(deleteAccountBodySchema),
    defaultValues: { currentPassword: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (body) => {
      await api.account.deleteAccount(body);
      await refreshMember();
      showSuccessToast('Your account was deleted');
    },
    hasPassword ? { wrong_password: 'currentPassword' } : {},
  );

  return (
    <Sheet
      visible={visible}
      title="Delete your account?"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
      onClose={onClose}
      onClosed={() => form.reset()}
    >
      <AppText color="textSecondary">
        This signs you out everywhere and can't be undone. Papers you filed and their history stay
        with the business, under your name.
      </AppText>
      {children}
      {hasPassword && (
        <FormTextField
          {...CURRENT_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="currentPassword"
          label="Current password"
          enterKeyHint="done"
        />
      )}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}
