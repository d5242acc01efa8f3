import { and, eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { filePages, type FileRow } from '../pages/tables';
import { lockFileDocuments } from './advanceReading';
import { enqueueReading } from './enqueueReading';
import { hasDamagedContent } from './pageCipher';

/** Returns the indexes of the file's pages whose stored text or word layout does not decrypt. */
export async function listDamagedPageIndexes(
  { database, keyStore }: Dependencies,
  file: FileRow,
): Promise<number[]> {
  const keys = await keyStore.getBusinessKeys(file.businessId);
  const rows = await database.select().from(filePages).where(eq(filePages.fileId, file.id));
  return rows
    .filter((row) => hasDamagedContent(keys, { ...row, filePageIndex: row.index }))
    .map((row) => row.index);
}

/** Makes the file's damaged pages pending again, and enqueues their reading. */
export async function rereadDamagedPages(dependencies: Dependencies, file: FileRow): Promise<void> {
  const pageIndexes = await listDamagedPageIndexes(dependencies, file);
  await dependencies.database.transaction(async (transaction) => {
    await transaction
      .update(filePages)
      .set({ textSource: null, encryptedText: null, encryptedWordLayout: null })
      .where(and(eq(filePages.fileId, file.id), inArray(filePages.index, pageIndexes)));
    const [document] = await lockFileDocuments(transaction, file.id);
    if (document) await enqueueReading(transaction, document, file);
  });
}
