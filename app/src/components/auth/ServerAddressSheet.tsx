import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useApi, useChangeServer } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { formatServerUrl, parseServerUrl } from '../../services/serverAddress';
import { findServerError } from '../../services/serverCheck';
import { Button, FormTextField, Notice, Sheet } from '../common';

const serverFormSchema = z.object({
  serverUrl: z
    .string()
    .transform(parseServerUrl)
    .pipe(z.string('Enter an address like papers.example.com.')),
});

interface ServerAddressSheetProps {
  visible: boolean;
  onClose(): void;
}

export function ServerAddressSheet({ visible, onClose }: ServerAddressSheetProps): ReactElement {
  const { client } = useApi();
  const { serverPolicy } = useDevice();
  const changeServer = useChangeServer();
  const form = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: { serverUrl: formatServerUrl(client.serverUrl) },
  });

  function closeSheet(): void {
    form.reset();
    onClose();
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async ({ serverUrl }) => {
    const message = await findServerError(serverUrl, serverPolicy);
    if (message) return form.setError('serverUrl', { message });
    await changeServer(serverUrl);
    closeSheet();
  });

  return (
    <Sheet
      visible={visible}
      title="Change server"
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Connect" loading={isSubmitting} onPress={submitForm} />}
      onOpened={() => form.setFocus('serverUrl')}
      onClose={closeSheet}
    >
      <FormTextField
        control={form.control}
        name="serverUrl"
        label="Server address"
        hint="The address where your business opens Drawerful on a computer."
        placeholder="papers.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}
