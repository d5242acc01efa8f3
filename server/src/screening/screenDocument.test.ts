import { setTimeout as delay } from 'node:timers/promises';
import { ORDINARY_PAPERS, PERSONAL_PAPERS } from '@drawerful/test/fixtures/paperTexts';
import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { putFile } from '@drawerful/test/helpers/pages';
import { createTextScan, waitForReading } from '@drawerful/test/helpers/reading';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { filePages, pages } from '../pages/tables';
import { screenDocumentTask } from './tasks';

let server: TestServer;
let owner: MemberClient;
let colleague: MemberClient;

beforeAll(async () => {
  server = await startTestServer({ readsPages: true });
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
  colleague = await addMember(server, owner);
});

function createTextPdf(text: string) {
  return createPdf({ pageTexts: [text] });
}

async function uploadAndRead(file: Uint8Array, folderId: string | null = null) {
  const { id } = await uploadDocument(owner, { name: 'Mail', folderId, files: [file] });
  await waitForReading(server, id);
  return id;
}

async function addPageAndRead(id: string, text: string) {
  await requireSuccess(putFile(owner, id, 1, await createTextPdf(text)));
  await waitForReading(server, id);
}

async function getHoldReason(id: string) {
  return (await requireSuccess(owner.get(`/documents/${id}`))).holdReason;
}

/** Polls the colleague's basket during and after `operation`, and returns every name it listed. */
async function collectVisibleNames(operation: Promise<unknown>, pollIntervalMs: number) {
  const names: string[] = [];
  let isSettled = false;
  const trackedOperation = operation.finally(() => {
    isSettled = true;
  });
  while (!isSettled) {
    names.push(...(await listNames(colleague, '/basket')));
    await delay(pollIntervalMs);
  }
  await trackedOperation;
  return [...names, ...(await listNames(colleague, '/basket'))];
}

// OCR takes seconds, and frequent polling would take the CPU from the low-priority reader process.
describe.each([
  { fileType: 'PDF', createFile: createTextPdf, pollIntervalMs: 10 },
  { fileType: 'scan', createFile: createTextScan, pollIntervalMs: 100 },
])('a $fileType', ({ createFile, pollIntervalMs }) => {
  it.each(['W-2', 'pay stub', 'I-9', "doctor's note"] as const)(
    'is never visible to a colleague: %s',
    async (kind) => {
      const upload = uploadAndRead(await createFile(PERSONAL_PAPERS[kind]));
      expect(await collectVisibleNames(upload, pollIntervalMs)).toEqual([]);
      expect(await getHoldReason(await upload)).toBe('personal');
    },
  );

  it.each(['invoice', 'receipt'] as const)('becomes visible once read: %s', async (kind) => {
    await uploadAndRead(await createFile(ORDINARY_PAPERS[kind]));
    expect(await listNames(colleague, '/basket')).toEqual(['Mail']);
  });
});

it('holds a PDF that needs a password as unrecognized', async () => {
  const id = await uploadAndRead(await createPdf({ userPassword: 'secret' }));
  expect(await getHoldReason(id)).toBe('unrecognized');
});

it('holds a released bill when a personal page is added', async () => {
  const id = await uploadAndRead(await createTextPdf(ORDINARY_PAPERS.invoice));
  await addPageAndRead(id, PERSONAL_PAPERS['W-2']);
  expect(await getHoldReason(id)).toBe('personal');
});

it('releases a blank page when a bill is added', async () => {
  const id = await uploadAndRead(await createTextPdf('Page 1'));
  await addPageAndRead(id, ORDINARY_PAPERS.invoice);
  expect(await getHoldReason(id)).toBeNull();
});

it('holds a page with damaged text when a bill is added', async () => {
  const { database } = server.dependencies;
  const id = await uploadAndRead(await createTextPdf(ORDINARY_PAPERS.receipt));
  const [{ fileId }] = await database.select().from(pages).where(eq(pages.documentId, id));
  await database
    .update(filePages)
    .set({ encryptedText: Buffer.alloc(40) })
    .where(eq(filePages.fileId, fileId));
  await addPageAndRead(id, ORDINARY_PAPERS.invoice);
  expect(await getHoldReason(id)).toBe('unrecognized');
});

it('holds a released entry that is given a personal name', async () => {
  const id = await uploadAndRead(await createTextPdf(ORDINARY_PAPERS.invoice));
  await requireSuccess(owner.patch(`/documents/${id}`, { name: 'Dana medical bill' }));
  expect(await getHoldReason(id)).toBe('personal');
});

it.each([
  { text: ORDINARY_PAPERS.invoice, expected: null },
  { text: PERSONAL_PAPERS['W-2'], expected: 'personal' },
])('screens a document that returns to the basket: $expected', async ({ text, expected }) => {
  const id = await uploadAndRead(await createTextPdf(text), owner.folderIds.AP);
  await requireSuccess(owner.patch(`/documents/${id}`, { folderId: null }));
  await expect.poll(() => getHoldReason(id), { timeout: 10_000 }).toBe(expected);
});

it("keeps a member's release when a screening job runs later", async () => {
  const documentId = await uploadAndRead(await createTextPdf(PERSONAL_PAPERS['W-2']));
  await requireSuccess(owner.post(`/documents/${documentId}/release`));
  await screenDocumentTask.run(server.dependencies, { businessId: owner.businessId, documentId });
  expect(await getHoldReason(documentId)).toBeNull();
});
