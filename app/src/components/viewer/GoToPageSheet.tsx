import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { formatNumber } from '../../utils/format';
import { Button, FormTextField, Sheet } from '../common';

interface GoToPageSheetProps {
  isVisible: boolean;
  pageCount: number;
  onSelect(position: number): void;
  onClose(): void;
}

function createPageNumberSchema(pageCount: number): z.ZodType<number, string> {
  const message = `Enter a number from 1 to ${formatNumber(pageCount)}.`;
  return z
    .string()
    .transform((text) => Number(text.replace(',', '')))
    .pipe(z.int(message).min(1, message).max(pageCount, message));
}

export function GoToPageSheet({
  isVisible,
  pageCount,
  onSelect,
  onClose,
}: GoToPageSheetProps): ReactElement {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ pageNumber: createPageNumberSchema(pageCount) })),
    defaultValues: { pageNumber: '' },
  });

  const submitForm = handleSubmit(({ pageNumber }) => {
    onSelect(pageNumber - 1);
    onClose();
  });

  return (
    <Sheet
      visible={isVisible}
      title="Go to page"
      onClose={onClose}
      onClosed={() => reset()}
      footer={<Button label="Go" onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="pageNumber"
        label="Page number"
        hint={`1 to ${formatNumber(pageCount)}`}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
