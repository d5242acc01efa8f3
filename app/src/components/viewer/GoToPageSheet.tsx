import type { DocumentDetail } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../utils/format';
import { Button, FormTextField, Sheet } from '../common';
import { PageThumbnailList } from './PageThumbnailList';

interface GoToPageSheetProps {
  document: DocumentDetail;
  position: number;
  isVisible: boolean;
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
  document,
  position,
  isVisible,
  onSelect,
  onClose,
}: GoToPageSheetProps): ReactElement {
  const { isWide } = useLayout();
  const pageCount = document.pages.length;
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(z.object({ pageNumber: createPageNumberSchema(pageCount) })),
    defaultValues: { pageNumber: '' },
  });

  function selectPage(nextPosition: number): void {
    onSelect(nextPosition);
    onClose();
  }

  const submitForm = handleSubmit(({ pageNumber }) => selectPage(pageNumber - 1));

  return (
    <Sheet
      visible={isVisible}
      title="Go to page"
      onClose={onClose}
      onOpened={isWide ? () => setFocus('pageNumber') : undefined}
      onClosed={() => reset()}
      footer={<Button label="Go" onPress={() => void submitForm()} />}
    >
      <PageThumbnailList
        isHorizontal
        document={document}
        position={position}
        onSelect={selectPage}
      />
      <FormTextField
        control={control}
        name="pageNumber"
        label="Page number"
        hint={`1 to ${formatNumber(pageCount)}`}
        inputMode="numeric"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
