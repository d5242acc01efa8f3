import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_FILE_BYTES, MAX_PAGES_PER_DOCUMENT } from '@drawerful/contract';
import {
  createDocument,
  createOwner,
  uploadDocument,
  type MemberClient,
} from '@drawerful/test/helpers/cabinet';
import {
  computeSha256,
  createJpeg,
  createPdf,
  createPng,
  padFile,
} from '@drawerful/test/helpers/files';
import { createOversizedJpeg } from '@drawerful/test/helpers/largeFiles';
import { listFilePaths, putFile } from '@drawerful/test/helpers/pages';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

/** Above the size up to which an upload is buffered. */
const STREAMED_FILE_BYTES = 6_000_000;

let server: TestServer;
let owner: MemberClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
});

async function listStoredFiles(directoryName: 'originals' | 'tmp') {
  const filePaths = await listFilePaths(server.dependencies.settings.dataDirectory);
  return filePaths.filter((filePath) => filePath.includes(`/data/${directoryName}/`));
}

/** Starts an upload without keep-alive. It is chunked unless `headers` has a Content-Length. */
async function startRawUpload(sha256: string, headers = {}) {
  const { id } = await createDocument(owner);
  return request(`${server.url}/documents/${id}/pages/0`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${owner.token}`,
      connection: 'close',
      'x-sha256': sha256,
      ...headers,
    },
  });
}

function truncateFile(file: Buffer) {
  return file.subarray(0, Math.floor(file.length * 0.9));
}

function createLongPdf(pageCount: number) {
  return createPdf({ pageTexts: Array(pageCount).fill('') });
}

test.each([
  ['an empty file', 422, 'empty_file', async () => Buffer.alloc(0)],
  ['a text file', 415, 'unsupported_file_type', async () => Buffer.from('Dear customer')],
  [
    'a ZIP that holds a PDF',
    415,
    'unsupported_file_type',
    async () => Buffer.concat([padFile(Buffer.from('PK\x03\x04'), 30), await createPdf()]),
  ],
  ['a truncated JPEG', 422, 'unreadable_file', async () => truncateFile(await createJpeg())],
  ['a truncated PNG', 422, 'unreadable_file', async () => truncateFile(await createPng())],
  ['a truncated PDF', 422, 'unreadable_file', async () => truncateFile(await createPdf())],
  [
    'a PDF truncated within an update',
    422,
    'unreadable_file',
    async () => Buffer.concat([await createPdf(), Buffer.from('\n9 0 obj\n<< /Length')]),
  ],
  [
    'a large corrupt PDF',
    422,
    'unreadable_file',
    async () => padFile(Buffer.from('%PDF-1.7\nstartxref\n0\n%%EOF'), STREAMED_FILE_BYTES),
  ],
  [
    'a file one byte over the limit',
    413,
    'file_too_large',
    async () => padFile(await createJpeg(), MAX_FILE_BYTES + 1),
  ],
  ['an image over the pixel limit', 413, 'image_too_large', createOversizedJpeg],
  [
    'a PDF over the page limit',
    413,
    'too_many_pages',
    () => createLongPdf(MAX_PAGES_PER_DOCUMENT + 1),
  ],
])('%s gets %i %s and is not stored', async (_description, status, code, createFile) => {
  const { id } = await createDocument(owner);
  const originalsBefore = await listStoredFiles('originals');

  const response = await putFile(owner, id, 0, await createFile());

  expect(response).toMatchObject({ status, body: { code } });
  expect(await listStoredFiles('originals')).toEqual(originalsBefore);
  expect((await owner.get(`/documents/${id}`)).body).toMatchObject({
    status: 'uploading',
    pages: [],
  });
});

test.each([10_000, STREAMED_FILE_BYTES])(
  '%i bytes with a wrong hash are not stored',
  async (byteCount) => {
    const { id } = await createDocument(owner);
    const jpeg = await createJpeg();
    const originalsBefore = await listStoredFiles('originals');

    const response = await putFile(owner, id, 0, padFile(jpeg, byteCount), {
      sha256: computeSha256(jpeg),
    });

    expect(response).toMatchObject({ status: 422, body: { code: 'hash_mismatch' } });
    expect(await listStoredFiles('originals')).toEqual(originalsBefore);
  },
);

test('a file refused for its index is not stored', async () => {
  const { id } = await uploadDocument(owner);
  const originalsBefore = await listStoredFiles('originals');

  await putFile(owner, id, 0, await createJpeg());

  expect(await listStoredFiles('originals')).toEqual(originalsBefore);
});

test('a file of exactly the size limit is accepted', async () => {
  const document = await uploadDocument(owner, {
    files: [padFile(await createJpeg(), MAX_FILE_BYTES)],
  });

  expect(document.pages).toMatchObject([{ bytes: MAX_FILE_BYTES }]);
});

test('a document at the page limit accepts no further page', async () => {
  const document = await uploadDocument(owner, {
    files: [await createLongPdf(MAX_PAGES_PER_DOCUMENT)],
  });

  const response = await putFile(owner, document.id, document.nextIndex, await createJpeg());

  expect(response.body.code).toBe('too_many_pages');
});

test('a PDF with text before its header and after its end is accepted', async () => {
  const pdf = Buffer.concat([Buffer.from('\uFEFF\r\n'), await createPdf(), Buffer.from('</html>')]);

  expect((await uploadDocument(owner, { files: [pdf] })).pageCount).toBe(1);
});

describe('connections', () => {
  test('an oversized Content-Length is refused before any body is sent', async () => {
    const upload = await startRawUpload('0', { 'content-length': 500_000_000 });

    upload.flushHeaders();
    const [response] = await once(upload, 'response');

    expect(await json(response)).toMatchObject({ code: 'file_too_large' });
  });

  test('a chunked body is refused once it exceeds the limit', async () => {
    const file = padFile(await createJpeg(), MAX_FILE_BYTES + 1);
    const upload = await startRawUpload(computeSha256(file));

    upload.write(file);
    const [response] = await once(upload, 'response');

    expect(await json(response)).toMatchObject({ code: 'file_too_large' });
  });

  test('a client can finish sending a refused body and then read the reason', async () => {
    const upload = await startRawUpload('0');

    upload.end(Buffer.alloc(10_000_000));
    const [[response]] = await Promise.all([once(upload, 'response'), once(upload, 'finish')]);

    expect(await json(response)).toMatchObject({ message: "This file type can't be filed." });
  });

  test('a disconnected upload leaves no temporary file', async () => {
    await expect.poll(() => listStoredFiles('tmp'), { timeout: 20_000 }).toEqual([]);
    const upload = await startRawUpload('0');
    upload.write(padFile(await createJpeg(), 200_000));
    await expect.poll(() => listStoredFiles('tmp'), { timeout: 20_000 }).not.toEqual([]);

    await once(upload.destroy(), 'error');

    await expect.poll(() => listStoredFiles('tmp'), { timeout: 20_000 }).toEqual([]);
  });
});
