import type { DocumentSummary } from '@drawerful/contract';
import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useBasketSuggestion } from '../../hooks/useBasketSuggestion';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showErrorToast } from '../../utils/toast';
import { FOLDER_REQUIRED_MESSAGE } from '../filing/filingForm';
import type { FilingValues, SuggestionState } from '../filing/filingForm';
import { useFilingForm } from '../viewer/useFilingForm';
import { useFolderTypeAhead, type FolderTypeAhead } from './useFolderTypeAhead';

/** Keeps a double press from filing the next entry, unseen, in its preselected folder. */
const MIN_DISPLAY_TIME_MS = 400;

export interface SortForm {
  form: UseFormReturn<FilingValues>;
  suggestion: SuggestionState;
  typeAhead: FolderTypeAhead;
  submitForm(): void;
}

export function useSortForm(
  document: DocumentSummary,
  unsavedValues: FilingValues | undefined,
  onSubmit: (values: FilingValues) => void,
): SortForm {
  const isOnline = useIsOnline();
  const form = useFilingForm(document);
  const { control, reset } = form;
  useEffect(() => {
    if (unsavedValues) reset(unsavedValues);
  }, [unsavedValues, reset]);

  const suggestion = useBasketSuggestion(document, form);
  const [mountTime] = useState(() => performance.now());
  const [isFolderEdited, setIsFolderEdited] = useState(false);
  const typeAhead = useFolderTypeAhead(useWatch({ control, name: 'folderId' }), (folderId) => {
    form.setValue('folderId', folderId);
    form.clearErrors('folderId');
    setIsFolderEdited(true);
  });

  function submitValues(values: FilingValues): void {
    const folder = typeAhead.selectedFolder;
    if (!folder)
      form.setError('folderId', { message: FOLDER_REQUIRED_MESSAGE }, { shouldFocus: true });
    else if (!isOnline) showErrorToast("You're offline. Connect to file this paper.");
    else onSubmit({ ...values, sensitive: values.sensitive || folder.sensitive });
  }

  function submitForm(): void {
    if (!isFolderEdited && performance.now() - mountTime < MIN_DISPLAY_TIME_MS) return;
    void form.handleSubmit(submitValues)();
  }

  return { form, suggestion, typeAhead, submitForm };
}
