import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { defineTask } from '../jobs/task';
import { createSourceFile } from '../pages/originals';
import { loadFileRow } from '../pages/queries';
import { filePages, type FileRow } from '../pages/tables';
import { advanceReading, isIndexUpdateDue, lockFileDocuments } from './advanceReading';
import {
  decryptPageText,
  encryptPageContent,
  UNREADABLE_PAGE_COLUMNS,
  type FilePageId,
} from './pageCipher';
import { OCR_WORKER_COUNT } from './pageReader';
import { shouldRetry } from './retryPolicy';
import type { PageContent } from './types';

/** Returns undefined if the last attempt fails. */
async function attemptRecognition(
  { pageReader, fileStore, logger }: Dependencies,
  file: FileRow,
  filePageIndex: number,
  attemptNumber: number,
): Promise<PageContent | undefined> {
  try {
    return await pageReader.recognizePage(createSourceFile(fileStore, file), filePageIndex);
  } catch (error) {
    if (shouldRetry(error, attemptNumber)) throw error;
    logger.warn(
      { err: error, fileId: file.id, filePageIndex },
      'OCR failed; the page is unreadable',
    );
    return undefined;
  }
}

/** Appends the lines of a PDF page's text layer that OCR missed or misread. */
function mergeTexts(recognizedText: string, embeddedText: string): string {
  const missingLines = embeddedText
    .split('\n')
    .filter((line) => !recognizedText.includes(line.trim()));
  return [recognizedText, ...missingLines].join('\n').trim();
}

export const ocrTask = defineTask<FilePageId>({
  name: 'recognize_page',
  dedicatedConcurrency: OCR_WORKER_COUNT,
  async run(dependencies, page, attemptNumber) {
    const { database, keyStore } = dependencies;
    const isPendingPage = and(
      eq(filePages.fileId, page.fileId),
      eq(filePages.index, page.filePageIndex),
      isNull(filePages.textSource),
    );
    const [pendingPage] = await database
      .select({ encryptedText: filePages.encryptedText })
      .from(filePages)
      .where(isPendingPage);
    if (!pendingPage) return;

    const file = await loadFileRow(database, page.fileId);
    const keys = await keyStore.getBusinessKeys(file.businessId);
    const embeddedText = decryptPageText(keys, { ...page, ...pendingPage }) ?? '';
    const content = await attemptRecognition(dependencies, file, page.filePageIndex, attemptNumber);
    const columns = content
      ? encryptPageContent(keys, page, { ...content, text: mergeTexts(content.text, embeddedText) })
      : UNREADABLE_PAGE_COLUMNS;

    await database.transaction(async (transaction) => {
      await transaction.update(filePages).set(columns).where(isPendingPage);
      for (const document of await lockFileDocuments(transaction, file.id)) {
        if (await isIndexUpdateDue(transaction, document)) {
          await advanceReading(transaction, keys, document, dependencies.clock.now());
        }
      }
    });
  },
});
