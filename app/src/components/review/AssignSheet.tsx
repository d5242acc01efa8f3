import { createReviewItemBodySchema, type CreateReviewItemBody } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCreateReviewItem } from '../../hooks/useReviewActions';
import { showSuccessToast } from '../../utils/toast';
import { Button, DateField, FieldLayout, FormTextField, Notice, Sheet } from '../common';
import { AssigneePicker } from './AssigneePicker';

interface AssignSheetProps {
  documentId: string;
  isVisible: boolean;
  onClose(): void;
}

export function AssignSheet({ documentId, isVisible, onClose }: AssignSheetProps): ReactElement {
  const { mutateAsync: createReviewItem } = useCreateReviewItem();
  const form = useForm({
    resolver: zodResolver(createReviewItemBodySchema),
    defaultValues: { assigneeId: '', note: '', remindOn: null },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, assignDocument);

  async function assignDocument(body: CreateReviewItemBody): Promise<void> {
    await createReviewItem({ documentId, body });
    showSuccessToast('Assigned for review');
    onClose();
  }

  return (
    <Sheet
      visible={isVisible}
      title="Assign for review"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      onClosed={() => form.reset()}
      footer={<Button label="Assign" loading={isSubmitting} onPress={submitForm} />}
    >
      <Controller
        control={form.control}
        name="assigneeId"
        render={({ field, fieldState }) => (
          <FieldLayout
            label="Assign to"
            error={fieldState.error && 'Choose who should review this.'}
          >
            <AssigneePicker
              documentId={documentId}
              value={field.value}
              onChange={({ id }) => field.onChange(id)}
            />
          </FieldLayout>
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="What should they check?"
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="remindOn"
        render={({ field, fieldState }) => (
          <DateField
            label="Review on (optional)"
            hint="Leave blank to put it in their Review Basket now."
            value={field.value ?? null}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}
