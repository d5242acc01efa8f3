import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FOLDER_REQUIRED_MESSAGE } from '../components/filing/filingForm';
import { useDevice } from '../context/DeviceContext';
import { useScanStack } from '../context/ScanStackContext';
import type { Draft, DraftFields } from '../services/scan/draft';
import { draftFieldsSchema } from '../services/scan/draftFieldsSchema';
import { formatCount } from '../utils/format';
import { STORAGE_ERROR_MESSAGE } from '../utils/storageError';
import { showErrorToast, showSuccessToast } from '../utils/toast';
import { useCabinet } from './useCabinet';

export type Destination = 'folder' | 'basket';
export type DraftForm = UseFormReturn<DraftFields>;

interface DraftSubmission {
  /** True once every draft is queued and the scanner was requested, which may have added another. */
  hasResumedScanning: boolean;
  /** True while one submission queues several drafts. */
  isSubmittingSeveral: boolean;
  /** Why the last submission failed. A toast would expire behind the scanner. */
  errorMessage: string | null;
  dismissError(): void;
  /** Pass null when the draft's card unmounts. */
  registerForm(draftId: string, form: DraftForm | null): void;
  setFolderOfAll(folderId: string): void;
  /**
   * Queues each valid draft. An invalid one stays, with its errors shown. If no draft stays and any
   * was scanned, it requests the scanner.
   */
  submitDrafts(drafts: readonly Draft[], destination: Destination): void;
}

export function useDraftSubmission(): DraftSubmission {
  const { network } = useDevice();
  const stack = useScanStack();
  const { data: cabinet } = useCabinet();
  const [formsByDraftId] = useState(() => new Map<string, DraftForm>());
  const [hasResumedScanning, setHasResumedScanning] = useState(false);
  const [isSubmittingSeveral, setIsSubmittingSeveral] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Refs, so that no form renders again before the scanner's first frame.
  const isSubmittingRef = useRef(false);
  const hasSubmittedScanRef = useRef(false);

  function isFolderChosen(folderId: string | null): boolean {
    // Offline with no cached cabinet, a preselected folder cannot be checked; the server will.
    return cabinet ? cabinet.folders.some(({ id }) => id === folderId) : folderId !== null;
  }

  async function validateForm(
    form: DraftForm,
    destination: Destination,
    shouldFocus: boolean,
  ): Promise<boolean> {
    // `trigger` renders every field, so it runs only when there are errors to show.
    if (!draftFieldsSchema.safeParse(form.getValues()).success) {
      await form.trigger(undefined, { shouldFocus });
      return false;
    }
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
    const fieldsByDraftId = new Map<string, DraftFields>();
    let invalidCount = 0;
    for (const { id, source } of drafts) {
      const form = formsByDraftId.get(id);
      if (!form || !(await validateForm(form, destination, invalidCount === 0))) {
        invalidCount += 1;
        continue;
      }
      const fields = form.getValues();
      fieldsByDraftId.set(id, destination === 'basket' ? { ...fields, folderId: null } : fields);
      if (source === 'scan') hasSubmittedScanRef.current = true;
    }

    // A draft is durable until its job replaces it, so the scanner need not wait for these writes.
    const emptiesStack = stack.getSnapshot()?.every(({ id }) => fieldsByDraftId.has(id));
    const resumesScanning = emptiesStack && hasSubmittedScanRef.current;
    if (resumesScanning) stack.scannerRequests.emit();
    await Promise.all([...fieldsByDraftId].map(([id, fields]) => stack.submitDraft(id, fields)));
    if (resumesScanning) setHasResumedScanning(true);

    if (invalidCount === 0) {
      showSuccessToast(describeSubmission(drafts.length, destination));
    } else if (drafts.length > 1) {
      showErrorToast(
        `Check the name, folder and dates of ${formatCount(invalidCount, 'document')}.`,
      );
    }
  }

  return {
    hasResumedScanning,
    isSubmittingSeveral,
    errorMessage,
    dismissError: () => setErrorMessage(null),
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
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      setIsSubmittingSeveral(drafts.length > 1);
      setErrorMessage(null);
      queueValidDrafts(drafts, destination)
        .catch(() => setErrorMessage(STORAGE_ERROR_MESSAGE))
        .finally(() => {
          isSubmittingRef.current = false;
          setIsSubmittingSeveral(false);
        });
    },
  };
}
