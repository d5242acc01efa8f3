import type { Transaction } from '../db/types';
import type { DocumentRow } from '../documents/tables';
import { enqueueJob } from '../jobs/task';
import type { FileRow } from '../pages/tables';
import { ocrTask } from './ocrTask';
import { textLayerTask } from './textLayerTask';

/** The first pages of a fresh scan run before an import of many files. */
const IMPORT_PRIORITY_OFFSET = 10;

/**
 * Enqueues the reading of a file. `document` is the row from before the file's pages were added.
 * A page's priority is the number of pages ahead of it in its document, and lower values run first,
 * so the first page of a new document precedes the remaining pages of a long one.
 */
export async function enqueueReading(
  transaction: Transaction,
  document: DocumentRow,
  file: FileRow,
): Promise<void> {
  const precedingPageCount = document.reading === 'done' ? 0 : document.pageCount;
  const priority = precedingPageCount + (document.source === 'scan' ? 0 : IMPORT_PRIORITY_OFFSET);
  if (file.mediaType === 'application/pdf') {
    const payload = { fileId: file.id, firstPageIndex: 0, basePriority: priority };
    await enqueueJob(transaction, textLayerTask, payload, { priority });
  } else {
    await enqueueJob(transaction, ocrTask, { fileId: file.id, filePageIndex: 0 }, { priority });
  }
}
