import { PDFDocument } from '@cantoo/pdf-lib';
import {
  createOwner,
  listNames,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { createFormPdf, createPdf, readHeicFixture } from '@drawerful/test/helpers/files';
import { listEvents, putFile } from '@drawerful/test/helpers/pages';
import { createTextScan, waitForReading } from '@drawerful/test/helpers/reading';
import { startTestServer } from '@drawerful/test/helpers/server';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { listPageSources } from '../pages/queries';
import { filePages } from '../pages/tables';
import { rereadDamagedPages } from './damagedPages';
import { loadDocumentTexts } from './pageText';

let server;
let owner;

beforeAll(async () => {
  server = await startTestServer({ readsPages: true });
});
beforeEach(async () => {
  owner = await createOwner(server);
});
afterAll(() => server.close());

async function uploadAndRead(file) {
  const { database, keyStore } = server.dependencies;
  const { id } = await uploadDocument(owner, { files: [file] });
  await waitForReading(server, id);
  return loadDocumentTexts(database, await keyStore.getBusinessKeys(owner.businessId), id);
}

async function createScannedPdf(scannedText, stampText = '') {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([612, 792]);
  const image = await pdf.embedJpg(new Uint8Array(await createTextScan(scannedText)));
  page.drawImage(image, page.getSize());
  page.drawText(stampText, { x: 20, y: 20, size: 9 });
  return pdf.save();
}

test('a text PDF is read from its text layer, page by page', async () => {
  const pages = await uploadAndRead(await createPdf({ pageTexts: ['Café\nmenu', 'Second'] }));

  expect(pages).toMatchObject([
    { text: 'Café\nmenu', source: 'text_layer' },
    { text: 'Second', source: 'text_layer' },
  ]);
});

test.each([true, false])('a form value is read when hasAppearance=%s', async (hasAppearance) => {
  const pages = await uploadAndRead(await createFormPdf('Kalamazoo', { hasAppearance }));

  expect(pages).toMatchObject([{ text: 'Kalamazoo', source: 'text_layer' }]);
});

test('every page of a PDF that spans several batches is read', async () => {
  const pageTexts = Array.from({ length: 250 }, (_, index) => `Page ${index}`);

  const pages = await uploadAndRead(await createPdf({ pageTexts }));

  expect(pages.map((page) => page.text)).toEqual(pageTexts);
});

test('a scan is read by OCR', async () => {
  const [page] = await uploadAndRead(await createTextScan('Deliver the turbine on Monday'));

  expect(page.text).toContain('turbine');
});

test('a HEIC photo is read by OCR', async () => {
  expect(await uploadAndRead(await readHeicFixture())).toMatchObject([{ source: 'ocr' }]);
});

test('an image-only PDF page is read by OCR', async () => {
  const [page] = await uploadAndRead(await createScannedPdf('Deliver the turbine on Monday'));

  expect(page.text).toContain('turbine');
});

test('a scanned PDF page with a text stamp is found by words from both', async () => {
  const file = await createScannedPdf('Deliver the turbine on Monday', 'Envelope 7F3A');
  const { id } = await uploadDocument(owner, { name: 'Stamped', files: [file] });

  await waitForReading(server, id);

  expect(await listNames(owner, '/search?q=turbine+envelope')).toEqual(['Stamped']);
});

test('a PDF that needs a password ends as unreadable', async () => {
  const pages = await uploadAndRead(await createPdf({ userPassword: 'secret' }));

  expect(pages).toMatchObject([{ text: '', source: 'unreadable' }]);
});

test('a page that is added after reading becomes searchable', async () => {
  const { id } = await uploadDocument(owner, { name: 'Lease', files: [await createPdf()] });
  await waitForReading(server, id);

  await requireSuccess(putFile(owner, id, 1, await createPdf({ pageTexts: ['Addendum'] })));
  await waitForReading(server, id);

  expect(await listNames(owner, '/search?q=addendum')).toEqual(['Lease']);
});

test('the reading status is reported without a "view" event', async () => {
  const { id } = await uploadDocument(owner, { files: [await createPdf()] });
  await waitForReading(server, id);

  expect((await owner.get(`/documents/${id}/reading`)).body).toMatchObject({ reading: 'done' });
  expect(await listEvents(owner, id, 'view')).toEqual([]);
});

test('a page with damaged text can be read again', async () => {
  const { database, keyStore } = server.dependencies;
  const keys = await keyStore.getBusinessKeys(owner.businessId);
  const { id } = await uploadDocument(owner, { files: [await createPdf({ pageTexts: ['Menu'] })] });
  await waitForReading(server, id);
  const [{ file }] = await listPageSources(database, id);
  await database
    .update(filePages)
    .set({ encryptedText: Buffer.alloc(40) })
    .where(eq(filePages.fileId, file.id));

  await rereadDamagedPages(server.dependencies, file);

  await expect.poll(() => loadDocumentTexts(database, keys, id)).toMatchObject([{ text: 'Menu' }]);
});
