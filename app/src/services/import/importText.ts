import { ERROR_DEFINITIONS } from '@drawerful/contract';
import { ApiError, NetworkError } from '../../api/errors';
import { formatCount, formatNumber } from '../../utils/format';
import type { SkipReason } from './importPlan';
import type { ImportRecord } from './importRecord';

/** In display order. `title` heads a list of files, and `message` explains a single one. */
export const SKIP_REASON_TEXT: Record<SkipReason, { title: string; message: string }> = {
  unsupported_file_type: {
    title: 'Not a PDF, JPEG, PNG or HEIC',
    message: ERROR_DEFINITIONS.unsupported_file_type.message,
  },
  file_too_large: {
    title: 'Over the 50 MB limit',
    message: ERROR_DEFINITIONS.file_too_large.message,
  },
  unreadable: { title: "Couldn't be opened", message: "This file couldn't be opened." },
  empty_file: { title: 'Empty', message: ERROR_DEFINITIONS.empty_file.message },
  duplicate: {
    title: 'Already there or waiting to send',
    message: 'This file is already there or waiting to send.',
  },
  excluded: { title: 'Left out by you', message: 'You left this file out.' },
  system_file: { title: 'Hidden and system files', message: 'This is a hidden or system file.' },
};

/** Returns the toast text for loose files, which are imported without a review. */
export function describeDrop(
  { queuedCount, skippedFiles }: ImportRecord,
  destinationName: string,
): string {
  const [firstSkippedFile] = skippedFiles;
  const sendingText = `Sending ${formatCount(queuedCount, 'file')} to ${destinationName}`;
  if (!firstSkippedFile) return sendingText;
  if (queuedCount > 0) return `${sendingText}. Skipped ${formatNumber(skippedFiles.length)}.`;
  if (skippedFiles.length === 1) return SKIP_REASON_TEXT[firstSkippedFile.reason].message;
  return `Skipped all ${formatCount(skippedFiles.length, 'file')}.`;
}

export function describeImportError(error: unknown): string {
  const isRequestError = error instanceof ApiError || error instanceof NetworkError;
  const cause = isRequestError ? error.message : 'This device may be out of space.';
  return `The import stopped. ${cause}`;
}
