import { getNameFromFileName } from '@drawerful/contract';
import { useEffect } from 'react';
import type { SuggestionState } from '../components/filing/filingForm';
import { useApi } from '../context/ApiContext';
import { useDevice } from '../context/DeviceContext';
import { useScanStack } from '../context/ScanStackContext';
import type { Draft } from '../services/scan/draft';
import { getCurrentSuggestion } from '../services/scan/draftSuggestion';
import { showStorageError } from '../utils/storageError';
import { queryKeys } from './queryKeys';
import type { DraftForm } from './useDraftSubmission';
import { useFilingFolder } from './useFilingFolder';
import { useSuggestionQuery } from './useSuggestionQuery';

/**
 * Requests a suggestion for the draft's first file, stores it, and fills the fields of `form` that
 * hold their initial value or the suggestion for an earlier first file.
 */
export function useDraftSuggestion(
  draft: Draft,
  form: DraftForm,
  shouldRequest: boolean,
): SuggestionState {
  const [firstFile] = draft.files;
  if (!firstFile) throw new Error(`Draft ${draft.id} has no files.`);

  const api = useApi();
  const stack = useScanStack();
  const { files, createId } = useDevice();
  const { data, isFetching } = useSuggestionQuery(
    queryKeys.fileSuggestion(firstFile.key),
    async () => {
      const documentId = createId();
      const { name, folderId } = await api.suggestions.suggestForFile(documentId, firstFile, files);
      return { documentId, fileKey: firstFile.key, name, folderId };
    },
    shouldRequest,
  );

  const storedSuggestion = getCurrentSuggestion(draft);
  const newSuggestion = storedSuggestion ? undefined : data;
  const isFolderSensitive = useFilingFolder(newSuggestion?.folderId ?? null)?.sensitive;
  const initialName = getNameFromFileName(firstFile.name ?? '');
  const previousName = draft.suggestion?.name;
  const previousFolderId = draft.suggestion?.isFolderApplied ? draft.suggestion.folderId : null;
  const { getValues, setValue } = form;

  useEffect(() => {
    if (!newSuggestion) return;
    if (['', initialName, previousName].includes(getValues('name'))) {
      setValue('name', newSuggestion.name ?? initialName);
    }
    const isFolderApplied = [null, previousFolderId].includes(getValues('folderId'));
    if (isFolderApplied) {
      const { folderId } = newSuggestion;
      setValue('folderId', folderId, { shouldValidate: folderId !== null });
    }
    if (isFolderSensitive) setValue('sensitive', true);
    stack.saveSuggestion(draft.id, { ...newSuggestion, isFolderApplied }).catch(showStorageError);
  }, [
    newSuggestion,
    initialName,
    previousName,
    previousFolderId,
    isFolderSensitive,
    draft.id,
    stack,
    getValues,
    setValue,
  ]);

  return {
    isLoading: isFetching,
    name: storedSuggestion?.name ?? null,
    folderId: storedSuggestion?.folderId ?? null,
  };
}
