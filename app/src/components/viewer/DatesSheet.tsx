import { idSchema, updateDocumentBodySchema, type DocumentDetail } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import { useDeadlineAssigneeId } from '../../hooks/useDocumentReviewItems';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { pickChangedFields } from '../../utils/changedFields';
import { Button, DateField, Notice, Sheet } from '../common';
import { RemindWhomField } from '../review/RemindWhomField';
import { DATE_FIELDS } from './dateFields';

const datesSchema = updateDocumentBodySchema
  .pick({ paperDate: true, dueDate: true, expiryDate: true })
  .required()
  .extend({ assigneeId: idSchema });

interface DatesSheetProps {
  document: DocumentDetail;
  isVisible: boolean;
  onClose(): void;
}

export function DatesSheet({ document, isVisible, onClose }: DatesSheetProps): ReactElement {
  const { id: documentId, paperDate, dueDate, expiryDate } = document;
  const assigneeId = useDeadlineAssigneeId(document);
  const savedValues = { paperDate, dueDate, expiryDate, assigneeId };
  const updateDocument = useUpdateDocument();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(datesSchema),
    values: savedValues,
  });
  const { isDirty } = formState;
  const [editedDueDate, editedExpiryDate] = useWatch({ control, name: ['dueDate', 'expiryDate'] });

  const submitForm = handleSubmit((values) => {
    if (!isDirty) return onClose();
    const changes = pickChangedFields(values, savedValues);
    updateDocument.mutate({ documentId, changes }, { onSuccess: onClose });
  });

  function resetForm(): void {
    reset();
    updateDocument.reset();
  }

  return (
    <Sheet
      visible={isVisible}
      title="Dates"
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      onClosed={resetForm}
      footer={
        <Button label="Save" loading={updateDocument.isPending} onPress={() => void submitForm()} />
      }
    >
      {DATE_FIELDS.map(({ name, label, direction }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              label={label}
              direction={direction}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error && 'Choose a date.'}
            />
          )}
        />
      ))}
      <Controller
        control={control}
        name="assigneeId"
        render={({ field }) => (
          <RemindWhomField
            documentId={documentId}
            dueDate={editedDueDate}
            expiryDate={editedExpiryDate}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {updateDocument.isError && (
        <Notice tone="error" icon="alert-circle" message={getErrorMessage(updateDocument.error)} />
      )}
    </Sheet>
  );
}
