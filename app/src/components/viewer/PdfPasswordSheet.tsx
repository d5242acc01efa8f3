import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button, FormTextField, Sheet } from '../common';

const passwordFormSchema = z.object({ password: z.string().min(1, "Enter the PDF's password.") });

interface PdfPasswordSheetProps {
  isVisible: boolean;
  onSubmit(password: string): void;
  onClose(): void;
}

export function PdfPasswordSheet({
  isVisible,
  onSubmit,
  onClose,
}: PdfPasswordSheetProps): ReactElement {
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  const submitForm = handleSubmit(({ password }) => {
    onSubmit(password);
    onClose();
  });

  return (
    <Sheet
      visible={isVisible}
      title="Open PDF"
      onClose={onClose}
      onOpened={() => setFocus('password')}
      onClosed={() => reset()}
      footer={<Button label="Open" onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="password"
        label="PDF password"
        hint="It isn't saved or sent anywhere."
        secureTextEntry
        autoCapitalize="none"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
