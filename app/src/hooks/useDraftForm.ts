import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useScanStack } from '../context/ScanStackContext';
import type { Draft, DraftFields } from '../services/scan/draft';
import { draftFieldsSchema } from '../services/scan/draftFieldsSchema';
import { showStorageError } from '../utils/storageError';

/** Returns a form over the draft's fields that saves each edit to the scan stack. */
export function useDraftForm(draft: Draft): UseFormReturn<DraftFields> {
  const stack = useScanStack();
  const form = useForm({
    defaultValues: draft.fields,
    mode: 'onChange',
    resolver: zodResolver(draftFieldsSchema),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          stack.updateFields(draft.id, { ...values }).catch(showStorageError),
      }),
    [subscribe, stack, draft.id],
  );

  return form;
}
