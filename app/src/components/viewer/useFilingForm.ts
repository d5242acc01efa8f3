import type { DocumentSummary } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { pickChangedFields } from '../../utils/changedFields';
import { filingSchema, type FilingValues } from '../filing/filingForm';

/**
 * Returns the form of a Filing Basket entry. Unsaved edits are kept in the query cache, so they
 * survive opening another document and are cleared on sign-out.
 */
export function useFilingForm(document: DocumentSummary): UseFormReturn<FilingValues> {
  const { id, name, folderId } = document;
  // Filing ends the hold, so a personal paper needs the sensitive mark to stay hidden.
  const sensitive = document.sensitive || document.holdReason === 'personal';
  const queryClient = useQueryClient();
  const form = useForm<FilingValues>({
    resolver: zodResolver(filingSchema),
    defaultValues: { name, folderId, sensitive },
  });
  const { getValues, reset } = form;

  useEffect(() => {
    const draftKey = ['filingDraft', id];
    const savedValues = { name, folderId, sensitive };
    const draft = queryClient.getQueryData<Partial<FilingValues>>(draftKey);
    reset({ ...savedValues, ...draft });
    return () => {
      queryClient.setQueryData(draftKey, pickChangedFields(getValues(), savedValues));
    };
  }, [id, name, folderId, sensitive, getValues, queryClient, reset]);

  return form;
}
