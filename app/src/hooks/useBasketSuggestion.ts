import type { DocumentSummary } from '@drawerful/contract';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { FilingValues, SuggestionState } from '../components/filing/filingForm';
import { isGeneratedName } from '../components/suggestions/generatedNames';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';
import { useSuggestionsEnabled } from './useAiConsent';
import { useFilingFolder } from './useFilingFolder';
import { useSuggestionQuery } from './useSuggestionQuery';

export function hasReadableFirstPage(document: DocumentSummary): boolean {
  return document.firstPage !== null && !document.needsPassword;
}

/**
 * Fills a generated name and an empty folder in the `form` of a Filing Basket entry. A suggestion
 * that arrived with the upload is reused, so its page is not sent again.
 */
export function useBasketSuggestion(
  document: DocumentSummary,
  { getValues, setValue }: UseFormReturn<FilingValues>,
): SuggestionState {
  const { id, name: savedName, firstPage, suggestedName, suggestedFolderId } = document;
  const api = useApi();
  const isEnabled = useSuggestionsEnabled();
  const { data, isFetching } = useSuggestionQuery(
    queryKeys.pageSuggestion(id, firstPage?.index),
    () => api.suggestions.suggestForDocument(id),
    hasReadableFirstPage(document) && suggestedName === null && suggestedFolderId === null,
  );
  const name = isEnabled ? (data?.name ?? suggestedName) : null;
  const folderId = isEnabled ? (data?.folderId ?? suggestedFolderId) : null;
  const isFolderSensitive = useFilingFolder(folderId)?.sensitive;

  useEffect(() => {
    const isNameReplaceable = getValues('name') === savedName && isGeneratedName(savedName);
    if (name !== null && isNameReplaceable) setValue('name', name);
  }, [name, savedName, getValues, setValue]);

  useEffect(() => {
    if (folderId === null || getValues('folderId') !== null) return;
    setValue('folderId', folderId, { shouldValidate: true });
  }, [folderId, getValues, setValue]);

  useEffect(() => {
    if (isFolderSensitive) setValue('sensitive', true);
  }, [isFolderSensitive, setValue]);

  return { isLoading: isFetching, name, folderId };
}
