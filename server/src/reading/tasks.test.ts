import os from 'node:os';
import { createOwner, listNames, uploadDocument } from '@drawerful/test/helpers/cabinet';
import { createJpeg, createPdf } from '@drawerful/test/helpers/files';
import { waitForReading } from '@drawerful/test/helpers/reading';
import { startTestServer } from '@drawerful/test/helpers/server';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startJobRunner } from '../jobs/runner';
import { WorkerTimeoutError } from '../pages/decoder/workerProcesses';
import { listPageSources } from '../pages/queries';
import { StoreUnavailableError } from '../storage/objectStore';
import { ocrTask } from './ocrTask';
import { createPageReader } from './pageReader';
import { textLayerTask } from './textLayerTask';

// This server runs no reading jobs, so each test runs the ones that it needs.

const LAST_ATTEMPT = 3;
const RECOGNIZED_PAGE = { text: 'turbine', source: 'ocr', confidence: 90 };

let server;
let database;
let owner;

beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  database = server.dependencies.database;
});
beforeEach(async () => {
  owner = await createOwner(server);
  await database.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
});
afterAll(() => server.close());

async function uploadFile(file) {
  const { id } = await uploadDocument(owner, { name: 'Paper', files: [file] });
  const [source] = await listPageSources(database, id);
  return { id, firstPage: { fileId: source.file.id, filePageIndex: 0 } };
}

/** Uploads a PDF and fails its text extraction, which enqueues OCR for every page. */
async function uploadPdfForOcr(pageCount) {
  const upload = await uploadFile(await createPdf({ pageTexts: Array(pageCount).fill('Page') }));
  const payload = { fileId: upload.firstPage.fileId, firstPageIndex: 0, basePriority: 0 };
  await textLayerTask.run(createTimeoutDependencies(), payload, LAST_ATTEMPT);
  return upload;
}

function createTimeoutDependencies({ loadAverage = 0 } = {}) {
  const loadAverageSpy = vi.spyOn(os, 'loadavg').mockReturnValue([loadAverage]);
  onTestFinished(() => loadAverageSpy.mockRestore());
  const pageReader = createPageReader(['eng'], { timeoutMs: 1 });
  onTestFinished(() => pageReader.close());
  return { ...server.dependencies, pageReader };
}

test('a first timeout fails the job, so that it is retried', async () => {
  const { firstPage } = await uploadFile(await createJpeg());

  const result = ocrTask.run(createTimeoutDependencies(), firstPage, 1);

  await expect(result).rejects.toThrow(WorkerTimeoutError);
});

test('a timeout on the last attempt ends reading and keeps the entry held', async () => {
  const { id, firstPage } = await uploadFile(await createJpeg());

  await ocrTask.run(createTimeoutDependencies(), firstPage, LAST_ATTEMPT);

  const { body } = await owner.get(`/documents/${id}`);
  expect(body).toMatchObject({ reading: 'done', holdReason: 'unrecognized', pageCount: 1 });
});

test('a third timeout is retried while every core is busy', async () => {
  const { firstPage } = await uploadFile(await createJpeg());
  const dependencies = createTimeoutDependencies({ loadAverage: os.availableParallelism() + 1 });

  const result = ocrTask.run(dependencies, firstPage, LAST_ATTEMPT);

  await expect(result).rejects.toThrow(WorkerTimeoutError);
});

test('a partly read document is searchable', async () => {
  const { firstPage } = await uploadPdfForOcr(3);
  const pageReader = { recognizePage: async () => RECOGNIZED_PAGE };

  await ocrTask.run({ ...server.dependencies, pageReader }, firstPage, 1);

  expect(await listNames(owner, '/search?q=turbine')).toEqual(['Paper']);
});

test('a new scan is read before the remaining pages of a long document', async () => {
  const longDocument = await uploadPdfForOcr(30);
  await uploadFile(await createJpeg());
  const mediaTypes = [];
  const pageReader = {
    async recognizePage(file) {
      mediaTypes.push(file.mediaType);
      return RECOGNIZED_PAGE;
    },
  };

  const runner = startJobRunner({ ...server.dependencies, pageReader }, [
    { ...ocrTask, dedicatedConcurrency: 1 },
  ]);
  onTestFinished(() => runner.stop());
  await waitForReading(server, longDocument.id);

  expect(mediaTypes.indexOf('image/jpeg')).toBe(1);
});

test('an object store outage never makes a page unreadable', async () => {
  const { firstPage } = await uploadFile(await createJpeg());
  const pageReader = { recognizePage: () => Promise.reject(new StoreUnavailableError('Offline')) };

  const result = ocrTask.run({ ...server.dependencies, pageReader }, firstPage, 20);

  await expect(result).rejects.toThrow(StoreUnavailableError);
});
