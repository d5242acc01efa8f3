import { findMergeError, nameBodySchema, type DocumentSummary } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMergeDocuments } from '../../hooks/usePageTools';
import { formatCount } from '../../utils/format';
import { Button, FormTextField, Notice, Sheet } from '../common';
import { MergeOrderList } from './MergeOrderList';

interface MergeSheetProps {
  documents: DocumentSummary[];
  isVisible: boolean;
  onClose(): void;
  onMerged(mergedDocumentId: string): void;
}

function countDistinctDates(documents: DocumentSummary[], field: 'dueDate' | 'expiryDate'): number {
  return new Set(documents.flatMap((document) => document[field] ?? [])).size;
}

function listWarnings(documents: DocumentSummary[]): string[] {
  const warnings: string[] = [];
  if (new Set(documents.map((document) => document.sensitive)).size > 1) {
    warnings.push('The merged paper will be sensitive, because one of these is.');
  }
  if (countDistinctDates(documents, 'dueDate') > 1) {
    warnings.push('A paper has one due date. The earliest unpaid one is kept.');
  }
  if (countDistinctDates(documents, 'expiryDate') > 1) {
    warnings.push("A paper has one expiry date. The earliest that isn't marked done is kept.");
  }
  return warnings;
}

export function MergeSheet({
  documents,
  isVisible,
  onClose,
  onMerged,
}: MergeSheetProps): ReactElement {
  const merge = useMergeDocuments();
  // Empty until the member reorders. The stable sort then keeps the order of `documents`.
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const orderedDocuments = [...documents].sort(
    (left, right) => orderedIds.indexOf(left.id) - orderedIds.indexOf(right.id),
  );
  const form = useForm({
    resolver: zodResolver(nameBodySchema),
    values: { name: documents[0]?.name ?? '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async ({ name }) => {
    const documentIds = orderedDocuments.map(({ id }) => id);
    const mergedDocument = await merge.mutateAsync({ name, documentIds });
    onClose();
    onMerged(mergedDocument.id);
  });
  const mergeError = findMergeError(documents);
  const pageCount = documents.reduce((sum, document) => sum + document.pageCount, 0);

  return (
    <Sheet
      visible={isVisible}
      title={`Merge ${formatCount(documents.length, 'paper')}`}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label="Merge into one paper"
            disabled={mergeError !== null}
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
      onClose={onClose}
      onClosed={() => form.reset()}
    >
      {mergeError ? (
        <Notice tone="warning" message={mergeError} />
      ) : (
        <>
          <FormTextField
            control={form.control}
            name="name"
            label="Name"
            hint={`${formatCount(pageCount, 'page')}, in the order below. You can split them again later.`}
            autoComplete="off"
            selectTextOnFocus
          />
          {listWarnings(documents).map((message) => (
            <Notice key={message} tone="warning" message={message} />
          ))}
          <MergeOrderList documents={orderedDocuments} onReorder={setOrderedIds} />
        </>
      )}
    </Sheet>
  );
}
