import { eq, lt } from 'drizzle-orm';
import type { Database } from '../db/types';
import type { Dependencies } from '../dependencies';
import { lockDocumentRow } from '../documents/lockDocumentRow';
import { defineTask, enqueueJob, type Task } from '../jobs/task';
import { indexDocumentName } from './indexing';
import { searchDocuments } from './tables';
import { indexDocumentText } from './textIndexing';
import { TOKENIZER_VERSION } from './tokenizer';

const DOCUMENTS_PER_JOB = 100;
/** Every other job runs first. */
const JOB_PRIORITY = 1_000;

interface OutdatedDocument {
  documentId: string;
  businessId: string;
}

function listOutdatedDocuments(database: Database, limit: number): Promise<OutdatedDocument[]> {
  return database
    .select({ documentId: searchDocuments.documentId, businessId: searchDocuments.businessId })
    .from(searchDocuments)
    .where(lt(searchDocuments.tokenizerVersion, TOKENIZER_VERSION))
    .orderBy(searchDocuments.tokenizerVersion)
    .limit(limit);
}

async function reindexDocument(
  { database, keyStore }: Dependencies,
  { documentId, businessId }: OutdatedDocument,
): Promise<void> {
  const keys = await keyStore.getBusinessKeys(businessId);
  await database.transaction(async (transaction) => {
    const document = await lockDocumentRow(transaction, documentId);
    if (!document) return;
    await indexDocumentName(transaction, document);
    await indexDocumentText(transaction, keys, documentId);
    await transaction
      .update(searchDocuments)
      .set({ tokenizerVersion: TOKENIZER_VERSION })
      .where(eq(searchDocuments.documentId, documentId));
  });
}

/** Enqueues a job if an earlier tokenizer version indexed any document. */
export async function enqueueReindexing(database: Database): Promise<void> {
  const [outdatedDocument] = await listOutdatedDocuments(database, 1);
  if (!outdatedDocument) return;
  const options = { priority: JOB_PRIORITY, jobKey: reindexDocumentsTask.name };
  await enqueueJob(database, reindexDocumentsTask, undefined, options);
}

/** Rebuilds outdated index rows from the stored names and text. Until then, the old terms match. */
export const reindexDocumentsTask: Task<void> = defineTask({
  name: 'reindex_documents',
  async run(dependencies, _payload, _attemptNumber, shutdownSignal) {
    for (const document of await listOutdatedDocuments(dependencies.database, DOCUMENTS_PER_JOB)) {
      if (shutdownSignal.aborted) break;
      await reindexDocument(dependencies, document);
    }
    await enqueueReindexing(dependencies.database);
  },
});
