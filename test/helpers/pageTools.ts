import type { DocumentDetail, UpdatePageLayoutBody } from '@drawerful/contract';
import { extractTextLayers } from '@drawerful/server/src/reading/pdf/textLayer';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { ApiClient } from './apiClient';
import { requireSuccess, uploadDocument } from './cabinet';
import { createPdf } from './files';

/** Uploads a PDF with one page per text. */
export async function uploadPdf(
  client: ApiClient,
  pageTexts: string[],
  fields: Parameters<typeof uploadDocument>[1] = {},
) {
  return uploadDocument(client, { files: [await createPdf({ pageTexts })], ...fields });
}

function buildPlacements(indexes: number[]) {
  return indexes.map((index) => ({ index, rotation: 0 as const }));
}

/** Gives `document` the unrotated pages with `indexes`, unless `fields` overrides them. */
export function putPageLayout(
  client: ApiClient,
  document: DocumentDetail,
  indexes: number[],
  fields: Partial<UpdatePageLayoutBody> = {},
) {
  return client.put(`/documents/${document.id}/page-layout`, {
    expectedIndexes: document.pages.map((page) => page.index),
    pages: buildPlacements(indexes),
    ...fields,
  });
}

/** Splits off the page with index 1 of a two-page document, and returns the new document. */
export async function splitOffSecondPage(client: ApiClient, document: DocumentDetail) {
  const splitParts = [{ name: 'Part', pages: buildPlacements([1]) }];
  await requireSuccess(putPageLayout(client, document, [0], { splitParts }));
  const listPath = document.folderId ? `/folders/${document.folderId}/documents` : '/basket';
  const { items } = await requireSuccess(client.get(listPath));
  return items.find((item: { name: string }) => item.name === 'Part');
}

export function postMerge(client: ApiClient, documents: { id: string }[]) {
  return client.post('/merges', { documentIds: documents.map(({ id }) => id) });
}

/** Downloads a document's PDF and returns the text of each page. */
export async function downloadPageTexts(client: ApiClient, documentId: string) {
  const pdf = await requireSuccess(client.get(`/documents/${documentId}/pdf`));
  const layers = await extractTextLayers(pdf, (await PDFDocument.load(pdf)).getPageIndices());
  return layers.map((layer) => layer.text.trim());
}
