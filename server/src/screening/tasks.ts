import { lockDocumentRow } from '../documents/lockDocumentRow';
import { defineTask } from '../jobs/task';
import { loadDocumentTexts } from '../reading/pageText';
import { screenDocument } from './screenDocument';

interface ScreeningPayload {
  businessId: string;
  documentId: string;
}

/** Screens a document that returned to the Filing Basket, for which no reading job may remain. */
export const screenDocumentTask = defineTask<ScreeningPayload>({
  name: 'screen_document',
  async run({ database, keyStore, clock }, { businessId, documentId }) {
    const keys = await keyStore.getBusinessKeys(businessId);
    await database.transaction(async (transaction) => {
      const document = await lockDocumentRow(transaction, documentId);
      if (!document) return;
      const texts = await loadDocumentTexts(transaction, keys, documentId);
      await screenDocument(transaction, document, texts, clock.now());
    });
  },
});

export const screeningTasks = [screenDocumentTask];
