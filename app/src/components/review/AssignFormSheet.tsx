import { createReviewItemBodySchema, type CreateReviewItemBody } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Button, DateField, FieldLayout, FormTextField, Notice, Sheet } from '../common';
import { AssigneePicker } from './AssigneePicker';

interface AssignFormSheetProps {
  title: string;
  /** Members who cannot see this document cannot be selected. */
  documentId?: string;
  isVisible: boolean;
  /** A rejection is shown in the sheet. */
  onSubmit(body: CreateReviewItemBody): Promise<void>;
  onClose(): void;
  onClosed?(): void;
}

export function AssignFormSheet({
  title,
  documentId,
  isVisible,
  onSubmit,
  onClose,
  onClosed,
}: AssignFormSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(createReviewItemBodySchema),
    defaultValues: { assigneeId: '', note: '', remindOn: null },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, onSubmit);

  function handleClosed(): void {
    form.reset();
    onClosed?.();
  }

  return (
    <Sheet
      visible={isVisible}
      title={title}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      onClosed={handleClosed}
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
