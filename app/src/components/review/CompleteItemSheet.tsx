import { idSchema, reviewNoteSchema, type ReviewItem } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUndoableReviewUpdate } from '../../hooks/useReviewActions';
import { Button, FormTextField, Notice, Sheet } from '../common';
import { AssigneeField } from './AssigneeField';
import { ReviewItemSummary } from './ReviewItemSummary';
import { REASONS } from './reviewText';

const completionSchema = z.object({ note: reviewNoteSchema, passToId: idSchema.nullable() });

const MODES = {
  note: {
    title: 'Mark done',
    submitLabel: 'Mark done',
    noteHint: "The note is kept in the paper's History.",
    billMessage: 'The bill will show Paid.',
    schema: completionSchema,
  },
  pass: {
    title: 'Pass to…',
    submitLabel: 'Mark done and pass on',
    noteHint: "They see the note, and it is kept in the paper's History.",
    billMessage: 'The bill stays unpaid until they mark it done.',
    schema: completionSchema.refine(({ passToId }) => passToId !== null, {
      path: ['passToId'],
      message: 'Choose who takes it next.',
    }),
  },
};

interface CompleteItemSheetProps {
  item: ReviewItem;
  mode: keyof typeof MODES;
  isVisible: boolean;
  onClose(): void;
}

export function CompleteItemSheet({
  item,
  mode,
  isVisible,
  onClose,
}: CompleteItemSheetProps): ReactElement {
  const { title, submitLabel, noteHint, billMessage, schema } = MODES[mode];
  const updateItem = useUndoableReviewUpdate();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { note: '', passToId: null },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ note, passToId }) => {
      await updateItem({
        itemId: item.id,
        changes: { status: 'done', note, passToId: passToId ?? undefined },
        undoChanges: { status: 'open' },
        message: passToId ? 'Passed on' : REASONS[item.reason].doneMessage,
      });
      onClose();
    },
    { assignee_no_access: 'passToId' },
  );

  return (
    <Sheet
      visible={isVisible}
      title={title}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />}
      onClose={onClose}
      onClosed={() => form.reset()}
    >
      <ReviewItemSummary item={item} />
      {mode === 'pass' && (
        <Controller
          control={form.control}
          name="passToId"
          render={({ field, fieldState }) => (
            <AssigneeField
              label="Who takes it next?"
              documentId={item.documentId}
              excludedMemberId={item.assigneeId}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        hint={noteHint}
        multiline
      />
      {item.reason === 'due' && <Notice tone="info" icon="receipt-text" message={billMessage} />}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}
