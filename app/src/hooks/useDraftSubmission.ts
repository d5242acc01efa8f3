import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FOLDER_REQUIRED_MESSAGE } from '../components/filing/filingForm';
import { useDevice } from '../context/DeviceContext';
import { useScanStack } from '../context/ScanStackContext';
import type { Draft, DraftFields } from '../services/scan/draft';
import { formatCount } from '../utils/format';
import { showStorageError } from '../utils/storageError';
import { showErrorToast, showSuccessToast } from '../utils/toast';
import { useCabinet } from './useCabinet';

export type Destination = 'folder' | 'basket';
export type DraftForm = UseFormReturn<DraftFields>;

interface DraftSubmission {
  /** True once a draft from the scanner has been submitted. */
  hasSubmittedScan: boolean;
  isSubmitting: boolean;
  /** Pass null when the draft's card unmounts. */
  registerForm(draftId: string, form: DraftForm | null): void;
  setFolderOfAll(folderId: string): void;
  /** Queues each valid draft. An invalid one stays, with its errors shown. */
  submitDrafts(drafts: readonly Draft[], destination: Destination): void;
}

export function useDraftSubmission(): DraftSubmission {
  const { network } = useDevice();
  const stack = useScanStack();
  const { data: cabinet } = useCabinet();
  const [formsByDraftId] = useState(() => new Map<string, DraftForm>());
  const [hasSubmittedScan, setHasSubmittedScan] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function isFolderChosen(folderId: string | null): boolean {
    // Offline with no cached cabinet, a preselected folder cannot be checked; the server will.
    return cabinet ? cabinet.folders.some(({ id }) => id === folderId) : folderId !== null;
  }

  async function validateForm(
    form: DraftForm,
    destination: Destination,
    shouldFocus: boolean,
  ): Promise<boolean> {
    if (!(await form.trigger(undefined, { shouldFocus }))) return false;
    if (destination === 'basket' || isFolderChosen(form.getValues('folderId'))) return true;
    form.setError('folderId', { message: FOLDER_REQUIRED_MESSAGE }, { shouldFocus });
    return false;
  }

  function describeSubmission(draftCount: number, destination: Destination): string {
    const subject = formatCount(draftCount, 'document');
    if (!network.isOnline()) return `Saved ${subject} to send when you're online`;
    return destination === 'basket'
      ? `Sending ${subject} to the Filing Basket`
      : `Filing ${subject}`;
  }

  async function queueValidDrafts(
    drafts: readonly Draft[],
    destination: Destination,
  ): Promise<void> {
    let invalidCount = 0;
    for (const { id, source } of drafts) {
      const form = formsByDraftId.get(id);
      if (!form || !(await validateForm(form, destination, invalidCount === 0))) {
        invalidCount += 1;
        continue;
      }
      const fields = form.getValues();
      await stack.submitDraft(
        id,
        destination === 'basket' ? { ...fields, folderId: null } : fields,
      );
      if (source === 'scan') setHasSubmittedScan(true);
    }

    if (invalidCount === 0) {
      showSuccessToast(describeSubmission(drafts.length, destination));
    } else if (drafts.length > 1) {
      showErrorToast(
        `Check the name, folder and dates of ${formatCount(invalidCount, 'document')}.`,
      );
    }
  }

  return {
    hasSubmittedScan,
    isSubmitting,
    registerForm(draftId, form) {
      if (form) formsByDraftId.set(draftId, form);
      else formsByDraftId.delete(draftId);
    },
    setFolderOfAll(folderId) {
      for (const form of formsByDraftId.values()) {
        form.setValue('folderId', folderId, { shouldValidate: true });
      }
    },
    submitDrafts(drafts, destination) {
      if (isSubmitting) return;
      setIsSubmitting(true);
      queueValidDrafts(drafts, destination)
        .catch(showStorageError)
        .finally(() => setIsSubmitting(false));
    },
  };
}
