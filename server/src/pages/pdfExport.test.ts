import { PDFDocument } from '@cantoo/pdf-lib';
import {
  createDocument,
  createOwner,
  uploadDocument,
  type MemberClient,
} from '@drawerful/test/helpers/cabinet';
import { createJpeg, createPdf, createPng, padFile } from '@drawerful/test/helpers/files';
import { listEvents, putFile } from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { and, eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { pages } from './tables';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function downloadPdfPages(documentId: string) {
  const { body } = await owner.get(`/documents/${documentId}/pdf`);
  return (await PDFDocument.load(body)).getPages();
}

test('a single unedited PDF is returned byte for byte', async () => {
  const pdf = await createPdf({ pageTexts: ['One', 'Two'] });
  const { id } = await uploadDocument(owner, { files: [pdf] });

  const { body, headers } = await owner.get(`/documents/${id}/pdf`);

  expect(headers.get('content-type')).toBe('application/pdf');
  expect(body).toEqual(pdf);
});

test('several files are assembled in page order', async () => {
  const files = [
    await createJpeg({ width: 100, height: 200 }),
    await createPdf({ pageTexts: ['One', 'Two'] }),
    await createPng({ width: 200, height: 100 }),
  ];
  const { id } = await uploadDocument(owner, { files });

  const pdfPages = await downloadPdfPages(id);

  expect(pdfPages.map((page) => page.getWidth())).toEqual([396, 612, 612, 792]);
});

test('scans that are too large to buffer are streamed whole', async () => {
  const files = [padFile(await createJpeg(), 3_000_000), padFile(await createJpeg(), 3_000_000)];
  const { id } = await uploadDocument(owner, { files });

  expect(await downloadPdfPages(id)).toHaveLength(2);
});

test('a rotated PDF is exported with its rotation', async () => {
  const { id } = await createDocument(owner);
  await putFile(owner, id, 0, await createPdf(), { rotation: 270 });

  const [page] = await downloadPdfPages(id);

  expect(page.getRotation().angle).toBe(270);
});

test('a removed page is not exported', async () => {
  const { id } = await uploadDocument(owner, {
    files: [await createPdf({ pageTexts: ['1', '2'] })],
  });
  await server.dependencies.database
    .update(pages)
    .set({ removedAt: server.clock.now() })
    .where(and(eq(pages.documentId, id), eq(pages.index, 1)));

  expect(await downloadPdfPages(id)).toHaveLength(1);
});

test('a download writes a "share" event', async () => {
  const { id } = await uploadDocument(owner, { files: [await createPdf()] });

  await owner.get(`/documents/${id}/pdf`);

  expect(await listEvents(owner, id, 'share')).toMatchObject([{ actorId: owner.memberId }]);
});

test('a non-ASCII name is sent as filename* with an ASCII fallback', async () => {
  const { id } = await uploadDocument(owner, { name: 'Café 🧾', files: [await createPdf()] });

  const { headers } = await owner.get(`/documents/${id}/pdf`);

  expect(headers.get('content-disposition')).toBe(
    `attachment; filename="Cafe _.pdf"; filename*=UTF-8''Caf%C3%A9%20%F0%9F%A7%BE.pdf`,
  );
});

test('a document without pages gives 404', async () => {
  const { id } = await createDocument(owner);

  expect((await owner.get(`/documents/${id}/pdf`)).status).toBe(404);
});
