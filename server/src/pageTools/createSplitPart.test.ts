import { decodePDFRawStream, PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';
import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  setLock,
  updateDocumentRow,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { putPageLayout, splitOffSecondPage, uploadPdf } from '@drawerful/test/helpers/pageTools';
import { waitForReading } from '@drawerful/test/helpers/reading';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

const SECRET = 'pelican';

let server: TestServer;
let owner: MemberClient;

beforeAll(async () => {
  server = await startTestServer({ readsPages: true });
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
});

/** Page 1 links to page 2. `SECRET` is on page 2, in its form field and in an attachment. */
async function createLinkedPdf() {
  const pdf = await PDFDocument.create();
  const [firstPage, secondPage] = [pdf.addPage(), pdf.addPage()];
  firstPage.drawText('walrus');
  secondPage.drawText(SECRET);
  const field = pdf.getForm().createTextField('salary');
  field.setText(SECRET);
  field.addToPage(secondPage);
  const link = pdf.context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [0, 0, 50, 50],
    A: { S: 'GoTo', D: [secondPage.ref, 'Fit'] },
  });
  firstPage.node.addAnnot(pdf.context.register(link));
  await pdf.attach(Buffer.from(SECRET), 'notes.txt');
  return Buffer.from(await pdf.save());
}

/** Searches every object and decoded stream for `text`, as plain, hex and UTF-16 hex strings. */
async function containsText(bytes: Uint8Array, text: string) {
  const { context } = await PDFDocument.load(bytes);
  const content = context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream
        ? Buffer.from(decodePDFRawStream(object).decode()).toString('latin1')
        : object.toString(),
    )
    .join('\n')
    .toLowerCase();
  const encodings = [
    text,
    Buffer.from(text).toString('hex'),
    Buffer.from(text, 'utf16le').swap16().toString('hex'),
  ];
  return encodings.some((encoding) => content.includes(encoding));
}

test("a part's PDF holds no linked page, form value or attachment of the rest", async () => {
  const document = await uploadDocument(owner, { files: [await createLinkedPdf()] });
  await splitOffSecondPage(owner, document);
  const { body: pdf } = await owner.get(`/documents/${document.id}/pdf`);

  expect(await containsText(pdf, 'walrus')).toBe(true);
  expect(await containsText(pdf, SECRET)).toBe(false);
});

test("a part keeps its source's folder, lock and sensitivity", async () => {
  const folderId = owner.folderIds.AP;
  const document = await uploadPdf(owner, ['a', 'b'], { folderId, sensitive: true });
  await setLock(server, 'document', document.id, [owner]);

  expect(await splitOffSecondPage(owner, document)).toMatchObject({
    folderId,
    sensitive: true,
    lockedTo: [owner.memberId],
  });
});

test('a part of a personal basket entry stays held', async () => {
  const document = await uploadPdf(owner, ['a', 'b']);
  await updateDocumentRow(server, document.id, { holdReason: 'personal' });

  expect((await splitOffSecondPage(owner, document)).holdReason).toBe('personal');
});

test("the source cannot list, show or restore a part's page", async () => {
  const document = await uploadPdf(owner, ['a', 'b']);
  await splitOffSecondPage(owner, document);
  const path = `/documents/${document.id}`;
  const { body: source } = await owner.get(path);

  expect((await owner.get(`${path}/page-layout`)).body.removedPages).toEqual([]);
  expect((await owner.get(`${path}/page-layout/1`)).status).toBe(404);
  expect((await owner.get(`${path}/pages/1`)).status).toBe(404);
  expect((await putPageLayout(owner, source, [0, 1])).status).toBe(404);
});

test("search finds a part's text only through that part", async () => {
  const member = await addMember(server, owner);
  const document = await uploadPdf(owner, ['walrus', SECRET], { folderId: owner.folderIds.AP });
  const part = await splitOffSecondPage(owner, document);
  await owner.patch(`/documents/${part.id}`, { folderId: owner.folderIds.HR });
  await Promise.all([waitForReading(server, document.id), waitForReading(server, part.id)]);

  expect(await listNames(owner, `/search?q=${SECRET}`)).toEqual(['Part']);
  expect(await listNames(member, `/search?q=${SECRET}`)).toEqual([]);
});
