import { deleteAccountBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApi } from '../../context/ApiContext';
import { useAuth, useMember } from '../../context/AuthContext';
import { useDevice } from '../../context/DeviceContext';
import { queryKeys } from '../../hooks/queryKeys';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { createAccountData } from '../../services/accountData';
import { formatCount } from '../../utils/format';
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
  const { id: accountId, hasPassword } = useMember();
  const accountData = createAccountData(useDevice(), api.client.serverUrl, accountId);
  const { data: unsentCount = 0 } = useQuery({
    queryKey: queryKeys.unsentDocumentCount,
    queryFn: accountData.countUnsentDocuments,
    enabled: visible,
  });
  const form = useForm({
    resolver: zodResolver(deleteAccountBodySchema),
    defaultValues: { currentPassword: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (body) => {
      await api.account.deleteAccount(body);
      await refreshMember();
      await accountData.deleteData();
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
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={`${formatCount(unsentCount, 'unsent paper')} will be deleted from this device and won't reach the cabinet.`}
        />
      )}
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
