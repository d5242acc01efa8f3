import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { defineTask, enqueueJob, type Task } from '../jobs/task';
import { createSourceFile } from '../pages/originals';
import { loadFileRow } from '../pages/queries';
import { filePages, type FileRow } from '../pages/tables';
import type { BusinessKeys } from '../storage/keyStore';
import { advanceReading, lockFileDocuments } from './advanceReading';
import { ocrTask } from './ocrTask';
import { encryptPageText, READER_VERSION, UNREADABLE_PAGE_COLUMNS } from './pageCipher';
import { TEXT_LAYER_WORKER_COUNT } from './pageReader';
import { shouldRetry } from './retryPolicy';
import type { TextLayer } from './types';

/** One job reads this many pages, and enqueues the next batch behind other files' jobs. */
const BATCH_PAGE_COUNT = 100;
const TEXT_LAYER_CONFIDENCE = 100;

interface TextLayerPayload {
  fileId: string;
  firstPageIndex: number;
  /** The job priority of the file's first page. Each later page's is one higher. */
  basePriority: number;
}

/** If the last attempt fails, every page goes to OCR, where a damaged one fails alone. */
async function attemptExtraction(
  { pageReader, fileStore, logger }: Dependencies,
  file: FileRow,
  firstPageIndex: number,
  attemptNumber: number,
): Promise<TextLayer[]> {
  const pageCount = Math.min(BATCH_PAGE_COUNT, file.pageCount - firstPageIndex);
  const pageIndexes = Array.from({ length: pageCount }, (_, offset) => firstPageIndex + offset);
  try {
    return await pageReader.readTextLayers(createSourceFile(fileStore, file), pageIndexes);
  } catch (error) {
    if (shouldRetry(error, attemptNumber)) throw error;
    logger.warn({ err: error, fileId: file.id, firstPageIndex }, 'Text extraction failed');
    return pageIndexes.map((pageIndex) => ({ pageIndex, text: '', needsOcr: true }));
  }
}

/** A page that needs OCR gets its embedded text now, but stays pending. */
async function storeTextLayers(
  transaction: Transaction,
  keys: BusinessKeys,
  fileId: string,
  layers: TextLayer[],
): Promise<void> {
  const rows = layers.map(({ pageIndex, text, needsOcr }) => {
    const encryptedText = encryptPageText(keys, { fileId, filePageIndex: pageIndex }, text);
    return sql`(${pageIndex}::integer, ${needsOcr ? null : 'text_layer'}, ${encryptedText}::bytea)`;
  });
  await transaction
    .update(filePages)
    .set({
      textSource: sql`layer.source`,
      encryptedText: sql`layer.encrypted_text`,
      textConfidence: TEXT_LAYER_CONFIDENCE,
      readerVersion: READER_VERSION,
    })
    .from(sql`(values ${sql.join(rows, sql`, `)}) as layer (page_index, source, encrypted_text)`)
    .where(
      and(
        eq(filePages.fileId, fileId),
        eq(filePages.index, sql`layer.page_index`),
        isNull(filePages.textSource),
      ),
    );
}

async function enqueueFollowingJobs(
  transaction: Transaction,
  file: FileRow,
  payload: TextLayerPayload,
  layers: TextLayer[],
): Promise<void> {
  const { fileId, basePriority } = payload;
  for (const { pageIndex } of layers.filter((layer) => layer.needsOcr)) {
    const page = { fileId, filePageIndex: pageIndex };
    await enqueueJob(transaction, ocrTask, page, { priority: basePriority + pageIndex });
  }
  const firstPageIndex = payload.firstPageIndex + layers.length;
  if (firstPageIndex < file.pageCount) {
    const priority = basePriority + firstPageIndex;
    await enqueueJob(transaction, textLayerTask, { ...payload, firstPageIndex }, { priority });
  }
}

export const textLayerTask: Task<TextLayerPayload> = defineTask({
  name: 'read_text_layer',
  dedicatedConcurrency: TEXT_LAYER_WORKER_COUNT,
  async run(dependencies, payload, attemptNumber) {
    const { database, keyStore } = dependencies;
    const file = await loadFileRow(database, payload.fileId);
    const keys = await keyStore.getBusinessKeys(file.businessId);
    const layers = file.needsPassword
      ? []
      : await attemptExtraction(dependencies, file, payload.firstPageIndex, attemptNumber);

    await database.transaction(async (transaction) => {
      if (file.needsPassword) {
        await transaction
          .update(filePages)
          .set(UNREADABLE_PAGE_COLUMNS)
          .where(eq(filePages.fileId, file.id));
      } else {
        await storeTextLayers(transaction, keys, file.id, layers);
        await enqueueFollowingJobs(transaction, file, payload, layers);
      }
      for (const document of await lockFileDocuments(transaction, file.id)) {
        await advanceReading(transaction, keys, document, dependencies.clock.now());
      }
    });
  },
});
